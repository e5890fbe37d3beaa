import { act, screen } from '@testing-library/react-native';

import { buildTask } from '../../../../dev/testing/factories/tasks';
import { renderApp } from '../../../../dev/testing/renderApp';

const rows = { tasks: [buildTask({ title: 'Πάρε φλοτέρ' })] };
const findMountedTask = () => screen.queryByText('Πάρε φλοτέρ', { includeHiddenElements: true });

async function waitForPreloading() {
  for (let step = 0; step < 5; step++) await act(() => jest.advanceTimersByTimeAsync(250));
}

test('the first render mounts only the Inbox', async () => {
  await renderApp({ rows });

  expect(findMountedTask()).toBeNull();
});

test('the other tabs mount in the background', async () => {
  await renderApp({ rows });

  await waitForPreloading();

  expect(findMountedTask()).not.toBeNull();
});

test('a preloaded tab stays hidden from screen readers', async () => {
  await renderApp({ rows });

  await waitForPreloading();

  expect(screen.queryByText('Πάρε φλοτέρ')).toBeNull();
});

test('preloading a tab keeps its button mounted, so that a tap in progress is not lost', async () => {
  await renderApp();
  const button = screen.getByRole('tab', { name: 'More' });

  await waitForPreloading();

  expect(button).toBeOnTheScreen();
});
