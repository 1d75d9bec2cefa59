<section class="panel">
  <div class="panel-header">
    <h2>Decision</h2>
    <span class="badge {{ case.status }}">{{ case.get_status_display }}</span>
  </div>
  {% if last_decision %}
  <p>
    {% if case.status == "open" %}Earlier:{% endif %} <strong>{{ last_decision }}</strong><br>
    <span class="note">{{ last_decision.moderator.email|default:"Deleted account" }} · {{ last_decision.created_at|date:"j M Y, H:i T" }}</span>
  </p>
  {% endif %}

  {% if case.status != "open" %}
    {% if next_case %}
    <a class="decision-button primary" href="{% url 'admin:moderation_case_change' next_case.id %}">Next case</a>
    {% else %}
    <a class="decision-button primary" href="{% url 'admin:moderation_case_changelist' %}">Back to the queue</a>
    {% endif %}
  {% endif %}

  {% if perms.moderation.decide_case %}
    {% if case.status != "open" %}<h2 class="subheading">Change the decision</h2>{% endif %}
    {% if case.status != "dismissed" %}
    <form method="post" action="{% url 'admin:dismiss_case' case.id %}">
      {% csrf_token %}
      <button class="decision-button success">{% if case.is_content_hidden %}Restore {{ case.kind }}{% else %}Dismiss reports{% endif %}</button>
    </form>
    {% endif %}
    {% if case.status != "upheld" %}
    <form method="post" action="{% url 'admin:uphold_case' case.id %}" class="reasons">
      {% csrf_token %}
      <p class="panel-header note">
        <span>{% if case.content %}Remove it as:{% else %}Uphold as:{% endif %}</span>
        <a href="/rules" target="_blank">Community rules</a>
      </p>
      {% for value, label in reasons %}
      <button class="decision-button danger" name="reason" value="{{ value }}">{{ label }}</button>
      {% endfor %}
    </form>
    {% endif %}
  {% endif %}
</section>
