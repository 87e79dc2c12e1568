{% extends "pages/base.html" %}
{% block title %}Choose what to delete{% endblock %}
{% block content %}
<section>
  <small>Step 3 of 3</small>
  <h1 id="heading">Choose what to delete</h1>
  <form method="post">
    {% csrf_token %}
    <input type="hidden" name="grant" value="{{ grant }}" />
    <fieldset aria-labelledby="heading">
      {% for value, target in targets.items %}
      <label class="choice">
        <input type="radio" name="target" value="{{ value }}" required />
        <span>{{ target.label }}<small>{{ target.description }}</small></span>
      </label>
      {% endfor %}
    </fieldset>
    {% include "privacy/subscription_notice.html" %}
    <label class="choice">
      <input type="checkbox" name="confirmed" required />
      I understand that this can't be undone.
    </label>
    {% include "privacy/form_error.html" %}
    <button class="button danger">Delete for good</button>
  </form>
  <small>Only a household's owner can delete it or its children.</small>
</section>
{% endblock %}
