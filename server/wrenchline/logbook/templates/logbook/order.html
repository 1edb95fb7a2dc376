{% extends "logbook/entry.html" %}
{% load formats %}

{% block heading %}
  <b>Order {{ record.order }}</b>
  {% include "documents/parts/order_pills.html" with details=record %}
{% endblock %}

{% block authorship %}
  {% with order=record.order %}
    Due {{ order.due_date|format_date }}
    {% if record.is_unfinished %}
      · {% if order.assignee %}Assigned to {{ order.assignee.display_name }}{% else %}Unassigned{% endif %}
    {% endif %}
    {% if order.cancelled_at %}· Cancelled {{ order.cancelled_at|format_datetime }} by {{ order.cancelled_by.display_name }}{% endif %}
    {% if order.completed_at %}
      · Completed {{ order.completed_at|format_datetime }} by {{ order.completed_by.display_name }}
      {% if order.received_at|format_date != order.completed_at|format_date %}· Received {{ order.received_at|format_date }}{% endif %}
    {% endif %}
  {% endwith %}
{% endblock %}

{% block text %}
  {% with order=record.order %}
    {% if order.description %}<p class="multiline">{{ order.description }}</p>{% endif %}
    {% if order.cancel_note %}<p class="multiline">Reason for cancelling: {{ order.cancel_note }}</p>{% endif %}
    {% include "documents/parts/codes.html" with record=order %}
  {% endwith %}
{% endblock %}

{% block steps %}
  {% for step in record.steps %}
    <tr class="step">
      <td class="numeric secondary">{{ forloop.counter }}.</td>
      <td>{% include "documents/parts/step_text.html" %}</td>
      <td>
        {% include "documents/parts/step_outcome.html" %}
        {% if step.outcome and step.marked_by_name != record.order.completed_by.display_name %}
          <p class="caption">by {{ step.marked_by_name }}</p>
        {% endif %}
      </td>
    </tr>
  {% endfor %}
{% endblock %}
