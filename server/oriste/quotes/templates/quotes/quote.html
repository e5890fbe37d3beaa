{% extends "link_pages/base.html" %}

{% block styles %}{% include "quotes/quote.css" %}{% endblock %}

{% block content %}
{% if quote.status == "accepted" %}
<p class="banner success" role="status"><svg aria-hidden="true"><use href="#icon-check"/></svg>Αποδεχτήκατε την προσφορά στις {{ decided_on|date:"j/n/Y" }}. Ευχαριστούμε!</p>
{% elif quote.status == "declined" %}
<p class="banner warning" role="status"><svg aria-hidden="true"><use href="#icon-close"/></svg>Απορρίψατε την προσφορά στις {{ decided_on|date:"j/n/Y" }}. Αν αλλάξετε γνώμη, καλέστε μας.</p>
{% endif %}
<section class="card">
  <h1>Προσφορά {{ quote.number }}</h1>
  {% if quote.client.name %}<p class="secondary">Προς: {{ quote.client.name }}</p>{% endif %}
  <p class="secondary">{{ sent_on|date:"j/n/Y" }} · ισχύει ως {{ valid_until|date:"j/n/Y" }}</p>
  <ul class="lines">
    {% spaceless %}{% for line in lines %}
    <li>
      <div>
        <strong>{{ line.description }}</strong>
        <p class="caption">{{ line.quantity }} × {{ line.unit_price }} · ΦΠΑ {{ line.vat_rate }}%</p>
      </div>
      <strong>{{ line.net }}</strong>
    </li>
    {% endfor %}{% endspaceless %}
  </ul>
  <dl class="totals">
    <div><dt>Καθαρή αξία</dt><dd>{{ net_total }}</dd></div>
    {% for rate, amount in vat_by_rate %}<div><dt>ΦΠΑ {{ rate }}%</dt><dd>{{ amount }}</dd></div>{% endfor %}
    <div class="gross"><dt>Σύνολο</dt><dd>{{ gross_total }}</dd></div>
  </dl>
</section>
{% if quote.notes %}
<section class="card notes">
  <p class="caption">Σημειώσεις</p>
  <p>{{ quote.notes|linebreaksbr }}</p>
</section>
{% endif %}
{% endblock %}

{% block footnote %}
<button id="print" class="button text screen-only" type="button" hidden><svg aria-hidden="true"><use href="#icon-document"/></svg>Εκτύπωση ή PDF</button>
<p class="caption footnote">Δεν αποτελεί φορολογικό παραστατικό.</p>
{% endblock %}

{% block actions %}
{% if quote.is_open and pending_decision %}
<a class="scrim screen-only" href="{{ request.path }}" aria-hidden="true" tabindex="-1"></a>
<form class="actions confirmation screen-only" method="post" action="{{ request.path }}" aria-labelledby="confirmation-title">
  {% if pending_decision == "accepted" %}
  <h2 id="confirmation-title">Αποδέχεστε την προσφορά;</h2>
  {% else %}
  <h2 id="confirmation-title">Απορρίπτετε την προσφορά;</h2>
  {% endif %}
  <p class="secondary">Σύνολο {{ gross_total }} με ΦΠΑ. Η απάντησή σας φτάνει αμέσως σε εμάς και δεν αλλάζει μετά.</p>
  <div class="button-row">
    <a class="button" href="{{ request.path }}">Πίσω</a>
    <button class="button primary" name="decision" value="{{ pending_decision }}">{% if pending_decision == "accepted" %}Ναι, την αποδέχομαι{% else %}Ναι, την απορρίπτω{% endif %}</button>
  </div>
</form>
{% elif quote.is_open %}
<form class="actions button-row screen-only" method="get" aria-label="Απάντηση στην προσφορά">
  <button class="button" name="confirm" value="declined">Απόρριψη</button>
  <button class="button primary" name="confirm" value="accepted">Αποδοχή</button>
</form>
{% endif %}
{% endblock %}

{% block script %}
<script nonce="{{ nonce }}">{% include "quotes/quote.js" %}</script>
{% endblock %}
