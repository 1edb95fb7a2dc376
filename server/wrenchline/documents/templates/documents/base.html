{% load formats %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>{{ title }}</title>
    <meta name="author" content="{{ organisation.name }}">
    <meta name="generator" content="Wrenchline">
    <style>
      {% include "documents/base.css" %}
      {% if is_landscape %}@page { size: A4 landscape; }{% endif %}
      {% block styles %}{% endblock %}
    </style>
  </head>
  <body>
    {% block body %}
      <div class="page-header">{{ title }}</div>
      <div class="page-footer">Created {{ rendered_at|format_datetime }} · Time zone {{ organisation.time_zone }} · {{ organisation.name }}</div>
      <header>
        <p class="organisation">{{ organisation.name }}</p>
        {% block heading %}<h1>{{ title }}</h1>{% endblock %}
        <p class="secondary">{% block subtitle %}{% endblock %}</p>
      </header>
      {% block content %}{% endblock %}
    {% endblock %}
  </body>
</html>
