<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{% block title %}{% endblock %}</title>
    <link rel="icon" href="data:image/svg+xml,{% filter urlencode %}{% include 'public_pages/logo.svg' %}{% endfilter %}">
    <style>{% include "public_pages/base.css" %}</style>
    {% block head %}{% endblock %}
  </head>
  <body>
    <header>
      <span class="brand">
        {% include "public_pages/logo.svg" %}
        {% if language == "zh" %}侨邻{% else %}Qiaolin{% endif %}
      </span>
      <nav class="languages">
        <a href="?lang=zh" lang="zh"{% if language == "zh" %} aria-current="true"{% endif %}>中文</a>
        <a href="?lang=en" lang="en" aria-label="English"{% if language == "en" %} aria-current="true"{% endif %}>EN</a>
        <a href="?lang=es" lang="es" aria-label="Español"{% if language == "es" %} aria-current="true"{% endif %}>ES</a>
      </nav>
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
