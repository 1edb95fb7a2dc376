{% extends "logbook/entry.html" %}
{% load formats %}

{% block heading %}
  <b>Change: {{ record.get_kind_display }}{% if record.plan_title %} of “{{ record.plan_title }}”{% endif %}</b>
{% endblock %}

{% block authorship %}
  Changed {{ record.changed_at|format_datetime }}{% if record.changed_by %} by {{ record.changed_by.display_name }}{% endif %}
{% endblock %}

{% block text %}
  {# Only a move from or to the top level has an empty value. #}
  <p>Before: {{ record.old_value|default:"Top level" }}</p>
  <p>After: {{ record.new_value|default:"Top level" }}</p>
{% endblock %}
