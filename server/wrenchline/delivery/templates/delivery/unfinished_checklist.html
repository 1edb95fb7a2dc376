{% load formats %}
<table>
  <thead>
    <tr>
      <th class="step-number">No.</th>
      <th>Step</th>
      <th class="choice">OK</th>
      <th class="choice">Not OK</th>
      <th class="choice">N/A</th>
      <th class="handwriting">Reading or note</th>
    </tr>
  </thead>
  {% for step in details.steps %}
    <tr class="blank">
      <td class="secondary">{{ forloop.counter }}</td>
      <td>
        {% include "documents/parts/step_text.html" %}
        {% if step.measurement and not step.readings %}
          {% with unit=step.measurement.unit limits=step.measurement.lowerLimit|format_limits:step.measurement.upperLimit previous=step.previous_reading %}
            {% if limits %}<p class="caption">Allowed: {{ limits }} {{ unit }}</p>{% endif %}
            {% if previous %}
              <p class="caption">Previous reading: {{ previous.value|format_decimal }} {{ unit }} on {{ previous.recorded_at|format_date }}</p>
            {% endif %}
          {% endwith %}
        {% endif %}
        {% if step.marked_at %}
          <p class="caption">{{ step.outcome.label }}, marked {{ step.marked_at|format_datetime }} by {{ step.marked_by_name }}</p>
        {% endif %}
      </td>
      <td><p class="checkbox">{% if step.outcome == "ok" %}×{% endif %}</p></td>
      <td><p class="checkbox">{% if step.outcome == "not_ok" %}×{% endif %}</p></td>
      <td><p class="checkbox">{% if step.outcome == "not_applicable" %}×{% endif %}</p></td>
      <td class="handwriting numeric secondary">{% if not step.readings %}{{ step.measurement.unit }}{% endif %}</td>
    </tr>
  {% endfor %}
</table>
