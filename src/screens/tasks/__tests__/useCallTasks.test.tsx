import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { renderApp } from '../../../../dev/testing/renderApp';
import { Button } from '../../../ui';
import { useNextStepTask } from '../useCallTasks';

const client = buildClient();

function NextStepButton() {
  const { isAdded, addTask } = useNextStepTask({
    callId: 'call',
    clientId: client.id,
    stepIndex: 0,
    title: 'Send a quote',
  });
  return <Button label={isAdded ? 'Added' : 'Add'} onPress={addTask} />;
}

test('adding the same step twice gives one task', async () => {
  const { server } = await renderApp({ element: <NextStepButton />, rows: { clients: [client] } });

  await fireEvent.press(screen.getByRole('button', { name: 'Add' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Added' }));

  await waitFor(() => expect(server.getRows('tasks')).toMatchObject([{ kind: 'next_step', clientId: client.id }]));
});
