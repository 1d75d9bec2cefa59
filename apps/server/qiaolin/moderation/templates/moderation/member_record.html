{% with member=record.member %}
<section class="panel">
  <div class="panel-header">
    <h2>{{ heading }}</h2>
    <span class="badge {{ member.status }}">{{ member.get_status_display }}</span>
  </div>
  <div>
    <h3>{{ member }}</h3>
    <p class="note">{{ member.email|default:"No e-mail" }}<br>Member since {{ member.created_at|date:"j M Y" }}</p>
  </div>
  <dl class="counts">
    {% for label, count in record.counts.items %}<div><dt class="note">{{ label }}</dt><dd>{{ count }}</dd></div>{% endfor %}
  </dl>

  {% if perms.moderation.suspend_member %}
    {% if member.status == "suspended" %}
    <form method="post" action="{% url 'admin:reinstate_member' member.id %}">
      {% csrf_token %}
      <button class="decision-button">Reinstate member</button>
    </form>
    {% elif member.status == "active" and not member.is_staff %}
    <form method="post" action="{% url 'admin:suspend_member' member.id %}">
      {% csrf_token %}
      <button class="decision-button">Suspend member</button>
    </form>
    <p class="note">Hides everything they wrote and stops them from writing, until you reinstate them.</p>
    {% endif %}
  {% endif %}

  {% if record.cases %}
  <h2 class="subheading">Latest cases</h2>
  {% for member_case in record.cases %}
  <p class="panel-header">
    <span>
      <a href="{% url 'admin:moderation_case_change' member_case.id %}">{{ member_case }}</a>
      <span class="note">· {{ member_case.get_kind_display }} · {{ member_case.opened_at|date:"j M Y" }}</span>
    </span>
    <span class="badge {{ member_case.status }}">{{ member_case.get_status_display }}</span>
  </p>
  {% endfor %}
  {% endif %}

  {% if record.actions %}
  <h2 class="subheading">Latest actions</h2>
  {% for action in record.actions %}
  <p>{{ action }}<br><span class="note">{{ action.moderator.email|default:"Deleted account" }} · {{ action.created_at|date:"j M Y" }}</span></p>
  {% endfor %}
  {% endif %}
</section>
{% endwith %}
