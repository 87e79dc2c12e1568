{% extends "pages/base.html" %}
{% block title %}You're invited{% endblock %}
{% block content %}
<section>
  <h1>You're invited to <bdi>{{ invite.household.name }}</bdi></h1>
  <p>
    <strong>{{ invite.household.owner.email }}</strong> would like to share screen breaks and
    bedtimes with you.
  </p>
  <a class="button" href="lullwing://invite/{{ token|urlencode }}">Open in Lullwing</a>
  <small>You only join once you sign in as {{ invite.masked_email }} and accept in the app.</small>
</section>
<section>
  <h2>Don't have the app yet?</h2>
  <ol>
    <li>
      Install Lullwing on your phone from
      {% if app_store_url %}<a href="{{ app_store_url }}">the App Store</a>{% else %}the App Store{% endif %}
      or
      {% if google_play_url %}<a href="{{ google_play_url }}">Google Play</a>{% else %}Google Play{% endif %}.
    </li>
    <li>Open the invite e-mail on that phone and tap its button again.</li>
    <li>Choose “Open in Lullwing”. Joining is free for you.</li>
  </ol>
</section>
{% endblock %}
