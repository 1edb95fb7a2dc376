{% load formats %}
<table>
  <thead>
    <tr>
      <th class="step-number">No.</th>
      <th>Step</th>
      <th class="outcome">Result</th>
      <th class="author">Marked</th>
    </tr>
  </thead>
  {% for step in details.steps %}
    <tr>
      <td class="secondary">{{ forloop.counter }}</td>
      <td>{% include "documents/parts/step_text.html" %}</td>
      <td>{% include "documents/parts/step_outcome.html" %}</td>
      <td class="caption">{% if step.marked_at %}{{ step.marked_at|format_datetime }} by {{ step.marked_by_name }}{% endif %}</td>
    </tr>
  {% endfor %}
</table>
