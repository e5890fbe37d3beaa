import { test } from './support/fixtures';

test('clients', async ({ phone }) => {
  await phone.open('/clients');
  await phone.capture('clients');
  await phone.tap('clients:add.title');
  await phone.capture('clients-add-sheet');
  await phone.tap('clients:add.manual');
  await phone.fill('clients:form.phone', '694');
  await phone.tap('common:save');
  await phone.capture('client-editor-invalid', 'clients:errors.invalid_phone');
  await phone.open('/client/import');
  await phone.tap('clients:import.selectAll');
  await phone.capture('contact-import');
});

test('client editor and blocking', async ({ phone, findRow }) => {
  await phone.open(`/client/${(await findRow('clients', { name: 'Ταβέρνα Ακρογιάλι' })).id}`);
  await phone.capture('client-editor');
  await phone.tap('clients:delete.action');
  await phone.capture('client-delete-dialog');
  await phone.tap('common:cancel');
  await phone.capture('client-editor-bottom');
  await phone.tap('clients:block.action');
  await phone.capture('client-block-dialog');
  await phone.open('/settings/blocked');
  await phone.capture('blocked-numbers');
  await phone.tap('clients:block.addNumber');
  await phone.capture('blocked-numbers-sheet');
});

test('tasks', async ({ phone, findRow }) => {
  await phone.open('/tasks');
  await phone.capture('tasks');
  await phone.tap('tasks:sections.completed');
  await phone.scrollTo('bottom');
  await phone.capture('tasks-completed');
  await phone.open(`/task/${(await findRow('tasks', { kind: 'manual' })).id}`);
  await phone.capture('task-editor');
  await phone.tap('tasks:form.delete');
  await phone.capture('task-delete-dialog');
});

test('calendar', async ({ phone }) => {
  await phone.open('/calendar');
  await phone.capture('calendar-day');
  await phone.tap('calendar:week', 'tab');
  await phone.capture('calendar-week');
  await phone.tap('calendar:newAppointment');
  await phone.capture('appointment-new');
  await phone.tap('calendar:editor.client');
  await phone.capture('client-picker-sheet');
  await phone.tap('clients:add.manual');
  await phone.capture('client-picker-new-client');
});

test('appointment', async ({ phone, findRow }) => {
  const { id } = await findRow('appointments', { note: 'Θερμοσίφωνας' });
  await phone.open(`/appointment/${id}`);
  await phone.capture('appointment');
  await phone.tap('calendar:onMyWay.action');
  await phone.capture('appointment-on-my-way-sheet');
  await phone.tap('common:close');
  await phone.tap('calendar:details.cancel');
  await phone.capture('appointment-cancel-dialog');
  await phone.open(`/appointment/${id}/edit`);
  await phone.scrollTo('bottom');
  await phone.capture('appointment-editor-bottom');
  await phone.open(`/appointment/${(await findRow('appointments', { note: 'Εξαέρωση σωμάτων' })).id}`);
  await phone.capture('appointment-done');
  await phone.tap('calendar:service.action');
  await phone.capture('appointment-service-sheet', 'calendar:service.title');
});

test('quote draft', async ({ phone, findRow }) => {
  await phone.open(`/quote/${(await findRow('quotes', { status: 'draft' })).id}`);
  await phone.capture('quote-editor');
  await phone.tap('quotes:editor.delete');
  await phone.capture('quote-delete-dialog', 'quotes:editor.deleteTitle');
  await phone.tap('common:cancel');
  await phone.tap('quotes:editor.addLine');
  await phone.capture('quote-line-sheet');
  await phone.tap('common:add');
  await phone.capture('quote-line-sheet-invalid', 'quotes:line.descriptionRequired');
  await phone.tap('common:close');
  await phone.tap('common:send');
  await phone.capture('quote-send-sheet', 'quotes:send.title');
});

test('sent quotes', async ({ phone, findRow }) => {
  await phone.open('/quotes');
  await phone.capture('quotes');
  for (const status of ['accepted', 'expired', 'viewed']) {
    await phone.open(`/quote/${(await findRow('quotes', { status })).id}`);
    await phone.capture(`quote-${status}`);
  }
  await phone.tap('quotes:decision.record');
  await phone.capture('quote-decision-sheet');
});
