{% extends "pages/base.html" %}
{% block title %}Deleted{% endblock %}
{% block content %}
<section>
  <h1>It's been deleted</h1>
  <p><strong>{{ label }}</strong></p>
  <p>A deleted child's tablet stops showing breaks and bedtime the next time it's online.</p>
  {% include "privacy/subscription_notice.html" %}
</section>
{% endblock %}
