{% extends "link_pages/base.html" %}

{% block content %}
<section class="notice">
  <div class="notice-icon {{ notice.tone }}"><svg aria-hidden="true"><use href="#icon-{{ notice.icon }}"/></svg></div>
  <h1>{{ notice.title }}</h1>
  <p class="secondary">{{ notice.text }}</p>
</section>
{% endblock %}
