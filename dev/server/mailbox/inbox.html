<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wrenchline mailbox</title>
    <link rel="icon" href="data:," />
    <style>
      {% include "inbox.css" %}
    </style>
  </head>
  <body>
    <header>
      <h1>Wrenchline mailbox</h1>
      <p>Mail from the development server stays here until you stop it.</p>
    </header>
    <main>
      <label class="card">
        {% if is_all_failing %}
        <input type="checkbox" role="switch" value="*" checked />
        {% else %}
        <input type="checkbox" role="switch" value="*" />
        {% endif %}
        <span>Make every delivery fail</span>
      </label>
      {% for address in failing_addresses %}
      <label class="card">
        <input type="checkbox" role="switch" value="{{ address }}" checked />
        Make delivery to {{ address }} fail
      </label>
      {% endfor %} {% for message in messages %}
      <article class="card">
        <h2>{{ message.subject|default:"No subject" }}</h2>
        <p>To {{ message.recipients|join:", " }}</p>
        <p>From {{ message.sender }}</p>
        <p>{{ message.received_at|date:"j M Y, H:i:s" }}</p>
        <pre>{{ message.text }}</pre>
        {% for attachment in message.attachments %}
        <a href="{% url 'attachment' message.id forloop.counter0 %}">
          Download {{ attachment.file_name }}
        </a>
        {% endfor %}
      </article>
      {% empty %}
      <section class="empty">
        <h2>No mail yet</h2>
        <p>Invite a user, reset a password or e-mail a work order.</p>
      </section>
      {% endfor %}
    </main>
    <script>
      const POLL_INTERVAL_MS = 2000;

      document.addEventListener('change', async ({ target }) => {
        const method = target.checked ? 'PUT' : 'DELETE';
        await fetch(`/failing/${encodeURIComponent(target.value)}`, { method });
        location.reload();
      });

      setInterval(async () => {
        const messages = await (await fetch('/messages')).json();
        if (messages.length !== document.querySelectorAll('article').length) {
          location.reload();
        }
      }, POLL_INTERVAL_MS);
    </script>
  </body>
</html>
