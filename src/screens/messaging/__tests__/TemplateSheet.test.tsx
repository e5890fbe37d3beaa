import { screen } from '@testing-library/react-native';

import { buildTemplate } from '../../../../dev/testing/factories/messaging';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderComposer } from './renderComposer';

test('names the date and the time that a client without an appointment leaves unfilled', async () => {
  await renderComposer({ rows: { templates: [buildTemplate({ body: '{name}, ραντεβού {date} στις {time}.' })] } });

  await pressButton('Templates');

  expect(await screen.findByText('Γιώργο, ραντεβού [Date] στις [Time].')).toBeOnTheScreen();
});
