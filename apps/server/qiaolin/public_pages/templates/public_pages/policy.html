{% extends "public_pages/base.html" %}

{% block title %}{{ title }} · Qiaolin 侨邻{% endblock %}

{% block head %}
<meta name="description" content="{{ summary }}">
<style>
  section { margin: 16px 0; }
  section h2 { margin-top: 0; }
  section ul { margin: 0; padding-left: 20px; }
  section li { margin-top: 8px; }
  section li::marker { color: var(--text-secondary); }
  .other-policies { display: flex; flex-wrap: wrap; column-gap: 20px; margin-top: 24px; border-top: 1px solid var(--border); }
  .other-policies a { color: inherit; line-height: 44px; }
</style>
{% endblock %}

{% block content %}
<h1>{{ title }}</h1>
<p>{{ summary }}</p>
{% for section in sections %}
<section class="card">
  <h2>{{ section.heading }}</h2>
  <ul>
    {% for point in section.points %}<li>{{ point }}</li>{% endfor %}
  </ul>
</section>
{% endfor %}
{% if support_email %}
<p>{{ support_prompt }} <a href="mailto:{{ support_email }}">{{ support_email }}</a></p>
{% endif %}
<footer class="other-policies caption">
  {% for name, other_title in other_titles.items %}
  <a href="{{ name }}?lang={{ language }}">{{ other_title }}</a>
  {% endfor %}
</footer>
{% endblock %}
