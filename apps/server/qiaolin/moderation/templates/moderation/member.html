{% extends "admin/change_form.html" %}

{% block content %}
<div class="moderation-page">{% include "moderation/member_record.html" with heading="Record" %}</div>
{% endblock %}
