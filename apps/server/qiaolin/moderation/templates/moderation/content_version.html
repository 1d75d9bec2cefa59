<section class="panel">
  <div class="panel-header">
    <h2>{% if not version.was_reported %}Edited since the reports{% elif forloop.first %}As reported{% else %}Edited and reported again{% endif %}</h2>
    {% if forloop.first %}{% include "moderation/visibility_badge.html" %}{% endif %}
  </div>
  {% if case.answer %}<p class="quotation"><span class="note">Question:</span> {{ case.answer.post.title }}</p>{% endif %}
  {% if version.message %}<p class="quotation"><span class="note">Message:</span> {{ version.message }}</p>{% endif %}
  {% if version.title %}
  <div>
    <h3>{{ version.title }}</h3>
    <p class="note">{{ version.facts|join:" · " }}</p>
  </div>
  {% endif %}
  {% if version.body %}<p class="user-text">{{ version.body }}</p>{% endif %}
  {% if version.photos %}
  <div class="items">
    {% for photo in version.photos %}
    <a href="{{ photo.url }}" target="_blank"><img src="{{ photo.thumbnailUrl }}" alt="Photo {{ forloop.counter }}"></a>
    {% endfor %}
  </div>
  {% endif %}
  {% if version.deleted_photo_count %}<p class="note">The author has since deleted {{ version.deleted_photo_count }} photo{{ version.deleted_photo_count|pluralize }}.</p>{% endif %}
  {% if version.contacts %}<p><span class="note">Contacts:</span> {{ version.contacts|join:" · " }}</p>{% endif %}
  {% if forloop.last and scam_warnings %}
  <p class="items">
    <span class="note">Scam keywords:</span>
    {% for warning in scam_warnings %}<span class="badge warning">{{ warning.label|lower|capfirst }}</span>{% endfor %}
  </p>
  {% endif %}
  {% if case.kind == "assistant_reply" %}<p class="note">The reporter’s phone supplied this text. The server keeps no chat to check it against.</p>{% endif %}
</section>
