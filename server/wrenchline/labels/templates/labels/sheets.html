{% extends "documents/base.html" %}

{% block styles %}
  @page { size: {{ sheet.page_width }}mm {{ sheet.page_height }}mm; }
  .label { width: {{ sheet.label_width }}mm; height: {{ sheet.label_height }}mm; font-size: {{ sheet.font_size }}mm; }
  .qr-code { width: {{ sheet.qr_code_size }}mm; }
  {% include "labels/sheets.css" %}
{% endblock %}

{% block body %}
  {% for labels in pages %}
    <section>
      {% for label in labels %}
        <div class="label" style="left: {{ label.left }}mm; top: {{ label.top }}mm">
          <img class="qr-code" src="{{ label.qr_code_uri }}" alt="">
          <div class="text">
            <p class="code{% if label.object.code|length > 10 %} long{% endif %}">{{ label.object.code }}</p>
            <p class="name">{{ label.object.name }}</p>
            <p class="location">{{ label.location }}</p>
          </div>
        </div>
      {% endfor %}
    </section>
  {% endfor %}
{% endblock %}
