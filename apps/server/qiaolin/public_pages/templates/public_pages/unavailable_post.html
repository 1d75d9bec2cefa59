{% extends "public_pages/share_base.html" %}

{% block title %}{{ texts.unavailable_title }} · {{ texts.app_name }}{% endblock %}

{% block post %}
  <section class="card centered unavailable">
    <svg aria-hidden="true" viewBox="0 0 24 24">
      <circle cx="12" cy="12" r="9.5" />
      <path d="M12 7v5l3 2" />
    </svg>
    <h1>{{ texts.unavailable_title }}</h1>
    <p class="caption">{{ texts.unavailable_hint }}</p>
    <a class="button" href="{{ app_url }}">{{ texts.open_app }}</a>
  </section>
{% endblock %}
