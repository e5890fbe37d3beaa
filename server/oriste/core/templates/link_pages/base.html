<!doctype html>
<html lang="el">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<meta name="robots" content="noindex, nofollow">
<meta name="color-scheme" content="light dark">
<meta name="theme-color" content="#0A37F0">
<meta name="format-detection" content="telephone=no">
{# Chat apps copy these tags into link previews, so they hold no name or amount. #}
<title>{{ page_title }}</title>
<meta property="og:title" content="{{ page_title }}">
<meta property="og:description" content="Πατήστε για να ανοίξετε τη σελίδα.">
<link rel="icon" href="data:,">
<style nonce="{{ nonce }}">
{% include "link_pages/base.css" %}
{% block styles %}{% endblock %}
</style>
</head>
<body>
{% include "link_pages/icons.html" %}
{% if business %}
<header>
  <p class="business-name">{{ business.name }}</p>
  <p>{% if business.vat_number %}ΑΦΜ {{ business.vat_number }}{% if business.phone %} · {% endif %}{% endif %}{{ business.formatted_phone }}</p>
</header>
{% endif %}
<main>
  {% block content %}{% endblock %}
  {% if business.phone %}
  <a class="button text screen-only" href="tel:{{ business.phone }}"><svg aria-hidden="true"><use href="#icon-phone"/></svg>Καλέστε μας</a>
  {% endif %}
  {% block footnote %}{% endblock %}
</main>
{% block actions %}{% endblock %}
{% block script %}{% endblock %}
</body>
</html>
