{% extends "documents/base.html" %}
{% load formats %}

{% block styles %}{% include "delivery/order.css" %}{% endblock %}

{% block heading %}
  <img class="qr-code" src="{{ qr_code_uri }}" alt="">
  <h1>Work order #{{ order.number }}</h1>
  <p class="order-title">{{ order.title }}</p>
{% endblock %}

{% block subtitle %}{% include "documents/parts/order_pills.html" %}{% endblock %}

{% block content %}
  {% include "delivery/order_facts.html" %}

  {% if details.steps %}
    <h2>Checklist</h2>
    {% if details.is_unfinished %}
      {% include "delivery/unfinished_checklist.html" %}
    {% else %}
      {% include "delivery/closed_checklist.html" %}
    {% endif %}
  {% endif %}

  {% if details.resources or details.is_unfinished %}
    <h2>Time, parts, measurements and tools</h2>
    <table>
      <thead>
        <tr><th class="type">Type</th><th>Entry</th><th class="author">Recorded</th></tr>
      </thead>
      {% for resource in details.resources %}
        <tr>
          <td>{{ resource.get_kind_display }}</td>
          <td>{% include "documents/parts/resource.html" %}</td>
          <td class="caption">{{ resource.recorded_at|format_datetime }} by {{ resource.created_by.display_name }}</td>
        </tr>
      {% endfor %}
      {% if details.is_unfinished %}
        <tr class="blank"><td colspan="3"></td></tr>
        <tr class="blank"><td colspan="3"></td></tr>
        <tr class="blank"><td colspan="3"></td></tr>
      {% elif total_minutes %}
        <tr class="total"><td>Total time</td><td colspan="2">{{ total_minutes|format_minutes }}</td></tr>
      {% endif %}
    </table>
  {% endif %}

  {% if events %}
    <h2>Events recorded during this order</h2>
    <table>
      <thead>
        <tr><th class="type">Type</th><th>Description</th><th class="author">Recorded</th></tr>
      </thead>
      {% for event in events %}
        <tr>
          <td>{{ event.get_type_display }}</td>
          <td>{% include "documents/parts/event_text.html" %}</td>
          <td class="caption">{{ event.occurred_at|format_datetime }} by {{ event.created_by.display_name }}</td>
        </tr>
      {% endfor %}
    </table>
  {% endif %}

  <section class="sign-off">
    <h2>Codes and signatures</h2>
    <table>
      <tr><th>Cause code</th><th>Fault code</th><th>Feedback code</th></tr>
      {% with placeholder=details.is_unfinished|yesno:",–" %}
        <tr class="blank">
          <td>{{ order.cause_code|format_code|default:placeholder }}</td>
          <td>{{ order.fault_code|format_code|default:placeholder }}</td>
          <td>{{ order.feedback_code|format_code|default:placeholder }}</td>
        </tr>
      {% endwith %}
    </table>
    <p class="signature caption">Carried out by: name, date, signature</p>
    <p class="signature caption">Checked by: name, date, signature</p>
  </section>

  {% if photos %}
    <h2>Photos</h2>
    <div class="photos">
      {% for attachment, data_uri in photos %}
        <figure>
          {% if data_uri %}
            <img class="photo" src="{{ data_uri }}" alt="">
          {% else %}
            <p class="photo secondary">This photo is not available.</p>
          {% endif %}
          <figcaption class="caption">
            {% if attachment.event %}{{ attachment.event.get_type_display }} ·{% endif %}
            Added {{ attachment.created_at|format_datetime }} by {{ attachment.created_by.display_name }}
          </figcaption>
        </figure>
      {% endfor %}
    </div>
  {% endif %}
{% endblock %}
