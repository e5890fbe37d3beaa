import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildTemplate } from '../../../../dev/testing/factories/messaging';
import { fillField, pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

describe('template list', () => {
  it('shows placeholders by their names', async () => {
    await renderApp({ url: '/templates', rows: { templates: [buildTemplate()] } });

    expect(await screen.findByText('Γεια σας [Name], έρχομαι.')).toBeOnTheScreen();
  });

  it('offers a new template when there is none', async () => {
    const app = await renderApp({ url: '/templates' });

    expect(await screen.findByText('You have no templates')).toBeOnTheScreen();
    await pressButton('New template');

    expect(app.getPathname()).toBe('/template/new');
  });
});

describe('template editor', () => {
  it('saves a new template', async () => {
    const { server } = await renderApp({ url: '/template/new' });

    await fillField('Title', ' Ευχαριστώ ');
    await fillField('Text', 'Ευχαριστούμε, {name}!');
    await pressButton('Save');

    await waitFor(() =>
      expect(server.getRows('templates')).toMatchObject([{ title: 'Ευχαριστώ', body: 'Ευχαριστούμε, {name}!' }]),
    );
  });

  it('lists a template saved offline as waiting to sync', async () => {
    await renderApp({ url: '/templates', isOnline: false });
    await pressButton('New template');

    await fillField('Title', 'Ευχαριστώ');
    await fillField('Text', 'Ευχαριστούμε!');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Ευχαριστώ.*sync/is })).toBeOnTheScreen();
  });

  it('inserts a placeholder at the cursor', async () => {
    await renderApp({ url: '/template/new' });
    await fillField('Text', 'Γεια σας, έρχομαι.');
    await fireEvent(screen.getByLabelText('Text'), 'selectionChange', {
      nativeEvent: { selection: { start: 8, end: 8 } },
    });

    await pressButton('Name');

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Γεια σας {name}, έρχομαι.');
  });

  it('previews the text with example values', async () => {
    await renderApp({ url: '/template/new', now: '2027-01-11T09:00:00+02:00' });

    await fillField('Text', 'Ραντεβού {date} στις {time}. {business}');

    expect(screen.getByText('Ραντεβού Τρίτη 12/1 στις 10:00. Υδραυλικά Νικολάου')).toBeOnTheScreen();
  });

  it('flags an unknown placeholder and saves nothing', async () => {
    const app = await renderApp({ url: '/template/new' });
    await fillField('Title', 'Τιμή');

    await fillField('Text', 'Κοστίζει {price}');
    await pressButton('Save');

    expect(await screen.findByText(/Unknown placeholder: \{price\}/)).toBeOnTheScreen();
    expect(app.server.getRows('templates')).toEqual([]);
  });

  it('sends only the changed field', async () => {
    const template = buildTemplate();
    const { server } = await renderApp({ url: `/template/${template.id}`, rows: { templates: [template] } });

    await fillField('Title', 'Φτάνω');
    await pressButton('Save');

    await waitFor(() =>
      expect(server.requests.find(({ path }) => path.startsWith('/templates'))?.body).toEqual({ title: 'Φτάνω' }),
    );
  });

  it('deletes a template after confirmation', async () => {
    const template = buildTemplate();
    const { server } = await renderApp({ url: `/template/${template.id}`, rows: { templates: [template] } });

    await pressButton('Delete template');
    await pressButton('Delete');

    await waitFor(() => expect(server.getRows('templates')).toEqual([]));
  });

  it('says that a deleted template is gone', async () => {
    await renderApp({ url: `/template/${buildTemplate().id}` });

    expect(await screen.findByText('This template no longer exists')).toBeOnTheScreen();
  });
});
