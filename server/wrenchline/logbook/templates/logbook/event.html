{% extends "logbook/entry.html" %}
{% load formats %}

{% block heading %}<b>Event: {{ record.get_type_display }}{% if record.voided_at %} (voided){% endif %}</b>{% endblock %}

{% block authorship %}
  Occurred {{ record.occurred_at|format_datetime }} · Recorded by {{ record.created_by.display_name }}
  {% if record.work_order %}during order #{{ record.work_order.number }}{% endif %}
  {% if record.received_at|format_date != record.occurred_at|format_date %}· Received {{ record.received_at|format_date }}{% endif %}
{% endblock %}

{% block text %}{% include "documents/parts/event_text.html" with event=record %}{% endblock %}
