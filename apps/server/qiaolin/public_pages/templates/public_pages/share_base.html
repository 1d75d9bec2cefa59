{% extends "public_pages/base.html" %}

{% block head %}
  <meta name="robots" content="noindex">
  <meta property="og:site_name" content="{{ texts.app_name }}">
  <meta property="og:type" content="website">
  <style>{% include "public_pages/share.css" %}</style>
{% endblock %}

{% block content %}
  {% if is_wechat_browser %}<p class="wechat-hint">{{ texts.wechat_hint }}</p>{% endif %}
  {% block post %}{% endblock %}
  <p class="caption centered tagline">{{ texts.tagline }}</p>
{% endblock %}
