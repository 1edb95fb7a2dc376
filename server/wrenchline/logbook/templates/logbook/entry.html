{# The first row of an `entry`. #}
{% load formats %}
<tr class="entry">
  <td><b>{{ entry.instant|format_date }}</b></td>
  <td colspan="2">
    <p>{% block heading %}{% endblock %}</p>
    {% if descendants %}<p>{{ entry.object.name }} ({{ entry.object.code }})</p>{% endif %}
    <p class="caption">{% block authorship %}{% endblock %}</p>
    {% block text %}{% endblock %}
  </td>
</tr>
{% block steps %}{% endblock %}
