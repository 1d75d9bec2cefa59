{% extends "admin/change_form.html" %}

{% block content %}
<div class="moderation-page two-columns">
  <div class="panels">
    <section class="panel">
      <h2>{{ reports|length }} report{{ reports|pluralize }}</h2>
      <table>
        <thead>
          <tr><th>Reason</th><th>Reporter</th><th>Account age</th><th>Sent</th></tr>
        </thead>
        <tbody>
          {% for report in reports %}
          <tr>
            <td>
              <strong>{{ report.get_reason_display }}</strong>
              {% if report.is_reviewed and case.status == "open" %}<span class="badge">Reviewed earlier</span>{% endif %}
            </td>
            {% if report.reporter %}
            <td><a href="{% url 'admin:moderation_member_change' report.reporter_id %}">{{ report.reporter }}</a></td>
            <td>{{ report.reporter.created_at|timesince:report.created_at }}</td>
            {% else %}
            <td colspan="2" class="note">Deleted account</td>
            {% endif %}
            <td>{{ report.created_at|timesince }} ago</td>
          </tr>
          {% endfor %}
        </tbody>
      </table>
    </section>

    {% for version in versions %}{% include "moderation/content_version.html" %}{% endfor %}
  </div>

  <div class="panels">
    {% include "moderation/decision.html" %}
    {% if record %}{% include "moderation/member_record.html" with heading="Author" %}{% endif %}
  </div>
</div>
{% endblock %}
