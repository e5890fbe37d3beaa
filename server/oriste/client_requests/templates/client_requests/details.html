{% extends "link_pages/base.html" %}

{% block styles %}{% include "client_requests/request.css" %}{% endblock %}

{% block content %}
<form id="details" class="card" method="post" novalidate>
  <h1>Τα στοιχεία σας</h1>
  <p class="message">{{ message|linebreaksbr }}</p>
  {% for error in form.non_field_errors %}<p class="banner error" role="alert">{{ error }}</p>{% endfor %}
  {% for field in form %}
  <div class="field">
    <label class="caption" for="{{ field.id_for_label }}">{{ field.label }}</label>
    {{ field }}
    {% if field.errors %}<p id="{{ field.auto_id }}_error" class="field-error" role="alert">{{ field.errors.0 }}</p>{% endif %}
  </div>
  {% endfor %}
</form>
{% endblock %}

{% block footnote %}<p class="caption footnote">Τα στοιχεία σας φτάνουν μόνο σε εμάς.</p>{% endblock %}

{% block actions %}
<footer class="actions button-row"><button class="button primary" form="details">Αποστολή</button></footer>
{% endblock %}
