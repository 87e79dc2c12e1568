<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Lullwing</title>
    <link rel="icon" href="data:," />
    <style>{% include "pages/styles.css" %}</style>
  </head>
  <body class="{% block body_class %}{% endblock %}">
    <header>{% include "pages/robot.svg" %}Lullwing</header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <nav>
        <a href="{% url 'privacy-notice' %}">Privacy</a>
        <a href="{% url 'terms' %}">Terms</a>
        <a href="{% url 'deletion-page' %}">Delete your data</a>
      </nav>
      <small>Run by {{ operator.name }}</small>
    </footer>
  </body>
</html>
