{% extends "pages/base.html" %}
{% block title %}Delete your data{% endblock %}
{% block content %}
<section>
  <small>Step 1 of 3</small>
  <h1>Delete your data</h1>
  <p>
    You can delete a child's profile, a household or your whole account. First we'll e-mail you a
    code to check that it's you.
  </p>
  <form method="post">
    {% csrf_token %}
    <label for="email">The e-mail address you sign in with</label>
    <input class="field" id="email" name="email" value="{{ email }}" inputmode="email"
      autocomplete="email" autocapitalize="none" spellcheck="false" required
      {% if error %}aria-describedby="error"{% endif %} />
    {% include "privacy/form_error.html" %}
    <button class="button">Send me a code</button>
  </form>
  <small>Want a copy first? Export your household's data in the app's settings.</small>
</section>
{% endblock %}
