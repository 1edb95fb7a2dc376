{% extends "documents/base.html" %}

{% block styles %}
  .totals div { display: inline-block; margin: 0 10mm 3mm 0; }
  .totals strong { font-size: 14pt; }
  h2 { margin-top: 1mm; }
  figure { margin: 0 0 5mm; break-inside: avoid; }
  svg { display: block; }
  th, td { padding: 1.2mm 1.4mm; }
  th { font-size: 7pt; vertical-align: bottom; }
  td { font-size: 7.5pt; white-space: pre-line; }
  .total { background: var(--inset); break-before: avoid; }
  {% for column in columns %}
    th:nth-child({{ forloop.counter }}) { width: {{ column.width }}pt; }
    {% if column.is_numeric %}tr > :nth-child({{ forloop.counter }}) { text-align: right; }{% endif %}
  {% endfor %}
{% endblock %}

{% block subtitle %}{{ criteria|join:" · " }}{% endblock %}

{% block content %}
  <div class="totals">
    {% for label, text in totals %}
      <div><p class="caption">{{ label }}</p><strong>{{ text }}</strong></div>
    {% endfor %}
  </div>

  {% if chart %}
    <figure>
      <h2>{{ chart.title }}</h2>
      {% include "reports/chart.svg" %}
      {% if chart.omitted_count %}
        <p class="caption">The chart shows the {{ chart.points|length }} largest groups. The table lists {{ chart.omitted_count }} more.</p>
      {% endif %}
    </figure>
  {% endif %}

  {% if rows %}
    <table>
      <thead>
        <tr>{% for column in columns %}<th>{{ column.label }}</th>{% endfor %}</tr>
      </thead>
      <tbody>
        {% for row in rows %}<tr>{% for text in row %}<td>{{ text }}</td>{% endfor %}</tr>{% endfor %}
        {% if footer %}<tr class="total">{% for text in footer %}<td>{{ text }}</td>{% endfor %}</tr>{% endif %}
      </tbody>
    </table>
  {% else %}
    <p class="secondary">Nothing matches this date range and these filters.</p>
  {% endif %}
{% endblock %}
