<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Oriste dev console</title>
  <link rel="icon" href="data:,">
  <style>{% include "dev/console.css" %}</style>
</head>
<body>
<header>
  <h1>Oriste dev console</h1>
  <p>Play the client, and read what the stand-in providers sent.</p>
</header>
<main>
  <form>
    <section>
      <h2>Line</h2>
      <label>Business
        <select name="to">
          {% for account in accounts %}
          <option value="{{ account.business_number }}">{{ account.business_name }} · {{ account.email }}</option>
          {% endfor %}
        </select>
      </label>
      <label>Client's number (empty for a withheld one) <input name="from" type="tel" value="694 000 0101"></label>
      <p id="result" role="status"></p>
    </section>
    <section>
      <h2>Call</h2>
      <button name="status" value="ringing" class="primary">Ring</button>
      <button name="status" value="missed">Log a missed call</button>
      <button name="status" value="answered">Log a 2-minute call</button>
      <ul id="calls"></ul>
    </section>
    <section>
      <h2>SMS</h2>
      <label>Text <textarea name="body" rows="2">Καλημέρα, μπορείτε να περάσετε αύριο;</textarea></label>
      <button class="primary">Send to the business</button>
    </section>
    <section>
      <h2>Failures</h2>
      <label><input type="checkbox" data-switch="language-model-fails"> The language model fails</label>
      <label><input type="checkbox" data-switch="sms-refused"> The SMS gateway refuses</label>
      <label><input type="checkbox" data-switch="sms-timeout"> The SMS gateway times out</label>
      <label><input type="checkbox" data-switch="sms-undeliverable"> The carrier reports SMS as undeliverable</label>
      <label><input type="checkbox" data-switch="sms-unreported"> The carrier sends no delivery report</label>
    </section>
    <section>
      <h2>Billing</h2>
      <label><input type="checkbox" data-switch="billing-refused"> Purchases are refused</label>
      <label><input type="checkbox" data-switch="billing-pending"> Purchases stay pending</label>
      <label><input type="checkbox" data-switch="billing-unreachable"> Billing is unreachable</label>
      <label><input type="checkbox" data-switch="billing-expired"> The subscription has expired</label>
    </section>
  </form>
  <div>
    <section><h2>E-mails</h2><ul id="emails"></ul></section>
    <section><h2>SMS to clients</h2><ul id="sms"></ul></section>
    <section><h2>Pushes</h2><ul id="pushes"></ul></section>
  </div>
</main>
<script type="module">{% include "dev/console.js" %}</script>
</body>
</html>
