{% extends "documents/base.html" %}
{% load formats %}

{% block styles %}{% include "logbook/logbook.css" %}{% endblock %}

{% block subtitle %}
  {% if scope.start_date or scope.end_date %}History{% else %}Whole history{% endif %}
  {% if scope.start_date %}from {{ scope.start_date|format_date }}{% endif %}
  {% if scope.end_date %}to {{ scope.end_date|format_date }}{% endif %}
  {% if descendants %}· With {{ descendants|length }} object{{ descendants|pluralize }} inside{% endif %}
{% endblock %}

{% block content %}
  {% include "logbook/master_data.html" %}

  <h2>Summary</h2>
  {% include "logbook/summary.html" %}

  {% if descendants %}
    <h2>Objects inside</h2>
    <table>
      <thead>
        <tr><th>Object</th><th class="medium">Type</th><th class="medium">Serial number</th><th class="narrow">Status</th></tr>
      </thead>
      {% for object in descendants %}
        <tr>
          <td>{{ object.name }} ({{ object.code }})</td>
          <td>{{ object.get_type_display }}</td>
          <td>{{ object.serial_no|default:"–" }}</td>
          <td>{{ object.get_status_display }}</td>
        </tr>
      {% endfor %}
    </table>
  {% endif %}

  <h2>Plans</h2>
  {% if plans %}
    <table>
      <thead>
        <tr><th>Title</th><th class="narrow">Kind</th><th>Schedule</th></tr>
      </thead>
      {% for plan, schedule in plans %}
        <tr>
          <td>{{ plan.title }}{% if descendants %} ({{ plan.object.code }}){% endif %}</td>
          <td>{% if plan.is_calibration %}Calibration{% else %}{{ plan.get_kind_display }}{% endif %}</td>
          <td>{{ schedule }}</td>
        </tr>
      {% endfor %}
    </table>
  {% else %}
    <p class="secondary">No plans.</p>
  {% endif %}

  <h2>History</h2>
  {% if entries %}
    <table class="history">
      <thead>
        <tr><th class="date">Date</th><th>Entry</th><th class="narrow">Result</th></tr>
      </thead>
      {% for entry in entries %}
        <tbody>
          {% include entry.template_name with record=entry.record %}
          {% for resource in entry.resources %}
            <tr>
              <td></td>
              <td colspan="2">
                <span class="secondary">{{ resource.get_kind_display }} ·</span>
                {% include "documents/parts/resource.html" %}
              </td>
            </tr>
          {% endfor %}
        </tbody>
      {% endfor %}
    </table>
  {% else %}
    <p class="secondary">No orders, events or changes.</p>
  {% endif %}
{% endblock %}
