const VISIBLE_ITEM_COUNT = 6;
const form = document.querySelector('form');

async function post(path, body) {
  const response = await fetch(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  document.querySelector('#result').textContent = response.ok ? '' : `${response.status}: ${await response.text()}`;
  await refreshLists();
}

async function get(path) {
  return (await fetch(path)).json();
}

function createElement(tagName, textContent, properties = {}) {
  return Object.assign(document.createElement(tagName), { textContent, ...properties });
}

function linkify(text) {
  return text
    .split(/(https?:\/\/\S+)/)
    .map((part, index) => (index % 2 ? createElement('a', part, { href: part, target: '_blank' }) : part));
}

/** Redraws a list only when its items changed, so that a selection or a press in it survives the polling. */
function renderList(id, items, renderItem) {
  const list = document.getElementById(id);
  const visibleItems = items.slice(-VISIBLE_ITEM_COUNT).reverse();
  if (list.dataset.items === JSON.stringify(visibleItems)) {
    return;
  }
  list.dataset.items = JSON.stringify(visibleItems);
  list.replaceChildren(
    ...visibleItems.map((item) => {
      const [title, ...content] = renderItem(item);
      const row = document.createElement('li');
      row.append(createElement('strong', title), ...content);
      return row;
    }),
  );
}

function renderCall({ id, direction, phase, fromNumber, toNumber }) {
  const createButton = (label, action, body) =>
    createElement('button', label, { type: 'button', onclick: () => post(`calls/${id}/${action}`, body) });
  const buttons =
    direction === 'out' && phase === 'ringing'
      ? [
          createButton('Pick up', 'connect', {}),
          createButton('Busy', 'hang-up', { endReason: 'busy' }),
          createButton('No answer', 'hang-up', { endReason: 'no_answer' }),
        ]
      : [createButton('Hang up', 'hang-up', {})];
  return [`${fromNumber || 'Withheld'} → ${toNumber}: ${phase}`, ...buttons];
}

async function refreshLists() {
  const [{ emails, sms, pushes }, calls] = await Promise.all([get('sent-messages'), get('calls')]);
  renderList('emails', emails, ({ to, subject }) => [subject, to]);
  renderList('sms', sms, ({ to, body }) => [to, ...linkify(body)]);
  renderList('pushes', pushes, ({ title, body }) => [title, body]);
  renderList('calls', calls, renderCall);
}

form.addEventListener('submit', (event) => {
  event.preventDefault();
  const { from, to, body, status } = Object.fromEntries(new FormData(form, event.submitter));
  return status ? post('calls', { from, to, status }) : post('sms', { from, to, body });
});

const { switches } = await get('switches');
for (const checkbox of document.querySelectorAll('[data-switch]')) {
  const name = checkbox.dataset.switch;
  checkbox.checked = switches.some((item) => item.name === name && item.scope === '');
  checkbox.addEventListener('change', () => post('switches', { name, on: checkbox.checked }));
}
setInterval(refreshLists, 1000);
await refreshLists();
