{% if case.kind == "assistant_reply" %}<span class="badge">Private</span>
{% elif not case.content %}<span class="badge">Deleted</span>
{% elif case.is_content_hidden %}<span class="badge danger">{% if case.status == "upheld" %}Removed{% else %}Hidden{% endif %}</span>
{% elif case.author.status == "suspended" %}<span class="badge warning">Author suspended</span>
{% elif case.post and not case.post.is_active %}<span class="badge">Closed</span>
{% else %}<span class="badge success">Visible</span>
{% endif %}
