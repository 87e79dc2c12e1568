<p class="notice">
  Deleting doesn't cancel a membership. To stop paying, cancel it in your App Store or Google Play
  subscriptions.
</p>
