import { act, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';
import { Screen } from '../../../ui';

const element = <Screen title="Any screen" />;

test('shows the Offline banner until the connection returns', async () => {
  const { server } = await renderApp({ element, isOnline: false });
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();

  await act(async () => server.setOnline(true));

  await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());
});
