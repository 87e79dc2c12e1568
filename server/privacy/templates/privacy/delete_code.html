{% extends "pages/base.html" %}
{% block title %}Enter your code{% endblock %}
{% block content %}
<section>
  <small>Step 2 of 3</small>
  <h1>Check your e-mail</h1>
  <p>We've sent a code to <strong>{{ email }}</strong>. It lasts {{ code_lifetime_minutes }} minutes.</p>
  <form method="post">
    {% csrf_token %}
    <input type="hidden" name="email" value="{{ email }}" />
    <label for="code">6-digit code</label>
    <input class="field" id="code" name="code" inputmode="numeric" autocomplete="one-time-code"
      required {% if error %}aria-describedby="error"{% endif %} />
    {% include "privacy/form_error.html" %}
    <button class="button">Continue</button>
  </form>
  <form method="post">
    {% csrf_token %}
    <input type="hidden" name="email" value="{{ email }}" />
    <button class="button secondary">Send a new code</button>
  </form>
  <small><a href="{% url 'deletion-page' %}">Use a different address</a></small>
</section>
{% endblock %}
