{% extends "public_pages/share_base.html" %}

{% block title %}{{ preview.title }} · {{ texts.app_name }}{% endblock %}

{% block head %}
  <meta property="og:title" content="{{ preview.title }}">
  <meta property="og:url" content="{{ page_url }}">
  <meta property="og:image" content="{{ preview.image_url }}">
  <meta property="og:description" content="{{ preview.description }}">
  <meta name="description" content="{{ preview.description }}">
  {{ block.super }}
{% endblock %}

{% block post %}
  <article class="card">
    {% if preview.photo_urls %}
      <div class="photos" role="group" aria-label="{{ texts.photos }}" tabindex="0">
        {% for photo_url in preview.photo_urls %}
          <img src="{{ photo_url }}" alt=""{% if not forloop.first %} loading="lazy"{% endif %}>
        {% endfor %}
      </div>
    {% endif %}
    {% if preview.price %}
      <p class="price">{{ preview.price }} <span>{{ preview.price_unit }}</span></p>
    {% endif %}
    <h1>{{ preview.title }}</h1>
    <p class="caption region">{{ preview.region }}</p>
    <ul class="tags">
      {% for tag in preview.tags %}<li>{{ tag }}</li>{% endfor %}
    </ul>
    {% if preview.body %}<p class="body">{{ preview.body }}</p>{% endif %}
  </article>
  <a class="button floating" href="{{ app_url }}">{{ texts.open_post }}</a>
  <p class="caption centered">{{ texts.contact_hint }}</p>
{% endblock %}
