{% extends "link_pages/base.html" %}

{% block styles %}{% include "client_requests/request.css" %}{% endblock %}

{% block content %}
{% if photo_count %}
<p class="banner success" role="status"><svg aria-hidden="true"><use href="#icon-check"/></svg>Λάβαμε {{ photo_count }} {{ photo_count|pluralize:"φωτογραφία,φωτογραφίες" }}. Ευχαριστούμε!</p>
{% endif %}
<noscript><p class="banner warning">Για να στείλετε φωτογραφίες, ενεργοποιήστε τη JavaScript ή ανοίξτε τον σύνδεσμο σε άλλο πρόγραμμα περιήγησης.</p></noscript>
<form id="photos" class="card" action="{{ upload_path }}" data-remaining-count="{{ remaining_count }}" data-max-byte-count="{{ max_byte_count|stringformat:'d' }}">
  <h1>Φωτογραφίες της βλάβης</h1>
  <p class="message">{{ message|linebreaksbr }}</p>
  <fieldset id="controls">
    <div class="button-row">
      <label class="button tile"><svg aria-hidden="true"><use href="#icon-camera"/></svg>Κάμερα<input type="file" accept="image/*" capture="environment"></label>
      <label class="button tile"><svg aria-hidden="true"><use href="#icon-gallery"/></svg>Συλλογή<input type="file" accept="image/*" multiple></label>
    </div>
    <p class="caption footnote">{% if photo_count %}Αν θέλετε, στείλτε ακόμη {{ remaining_count }}.{% else %}Έως {{ remaining_count }} φωτογραφίες.{% endif %}</p>
    <ul id="previews" class="previews"></ul>
  </fieldset>
</form>
<template id="preview">
  <li>
    <div class="thumbnail"><svg aria-hidden="true"><use href="#icon-gallery"/></svg><img alt="Προεπισκόπηση φωτογραφίας" hidden></div>
    <button class="remove" type="button" aria-label="Αφαίρεση φωτογραφίας"><svg aria-hidden="true"><use href="#icon-close"/></svg></button>
    <p class="field-error"></p>
  </li>
</template>
{% endblock %}

{% block footnote %}<p class="caption footnote">Οι φωτογραφίες φτάνουν μόνο σε εμάς, χωρίς την τοποθεσία σας.</p>{% endblock %}

{% block actions %}
<footer class="actions">
  <p id="error" class="banner error" role="alert" hidden></p>
  <progress id="progress" max="1" aria-label="Πρόοδος αποστολής" hidden></progress>
  <div class="button-row"><button id="submit" class="button primary" form="photos" disabled>Αποστολή</button></div>
</footer>
{% endblock %}

{% block script %}
<script nonce="{{ nonce }}">{% include "client_requests/photos.js" %}</script>
{% endblock %}
