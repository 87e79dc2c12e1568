{% extends "pages/base.html" %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<section>
  <h1>{{ heading }}</h1>
  <p>{{ message }}</p>
</section>
{% endblock %}
