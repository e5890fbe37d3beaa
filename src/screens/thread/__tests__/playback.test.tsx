import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeAudioPlayer } from '../../../../dev/services/audioPlayer';
import { callRoutes } from '../../../../dev/testing/callRoutes';
import { buildCall } from '../../../../dev/testing/factories/calls';
import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';
import { client, renderThread } from './renderThread';

const recordedFields = { clientId: client.id, durationSec: 120, hasRecording: true, hasTranscript: true };
const call = buildCall(recordedFields);
const TRANSCRIPT_ROUTE = 'GET /calls/:id/transcript';
const lines = [{ speaker: 'client', startSec: 42, text: 'Αιόλου 12, δεύτερος όροφος' }];

async function renderPlayer(options: Parameters<typeof renderThread>[0] = {}) {
  const audioPlayer = createFakeAudioPlayer();
  const app = await renderThread({ rows: { calls: [call] }, services: { audioPlayer }, ...options });
  return { ...app, playbacks: audioPlayer.playbacks };
}

function pressButton(name: string) {
  return fireEvent.press(screen.getAllByRole('button', { name })[0]!);
}

test('play streams the recording with the session token', async () => {
  const { playbacks } = await renderPlayer();

  await pressButton('Play recording');

  const source = {
    uri: expect.stringContaining(`/calls/${call.id}/recording`),
    headers: { Authorization: 'Bearer test-token' },
  };
  expect(playbacks).toMatchObject([{ phase: 'playing', source }]);
});

test('play after a pause resumes from the same position', async () => {
  const { playbacks } = await renderPlayer();
  await pressButton('Play recording');
  await act(async () => playbacks[0]?.emitStatus({ positionSec: 65 }));
  await pressButton('Pause');

  await pressButton('Play recording');

  expect(playbacks).toMatchObject([{ phase: 'playing', positionSec: 65 }]);
  expect(screen.getByText('1:05')).toBeOnTheScreen();
});

test('a tap on the waveform plays from there', async () => {
  const { playbacks } = await renderPlayer();
  await fireEvent(screen.getByRole('slider'), 'layout', { nativeEvent: { layout: { width: 200 } } });

  await fireEvent(screen.getByRole('slider'), 'responderRelease', { nativeEvent: { locationX: 50 } });

  expect(playbacks).toMatchObject([{ phase: 'playing', positionSec: 30 }]);
});

test('a screen reader seeks in steps of 10 seconds', async () => {
  const { playbacks } = await renderPlayer();

  await fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(playbacks).toMatchObject([{ positionSec: 10 }]);
});

test('a speed chosen before playing applies to the playback', async () => {
  const { playbacks } = await renderPlayer();
  await pressButton('Speed 1×');

  await pressButton('Play recording');

  expect(playbacks).toMatchObject([{ rate: 1.5 }]);
});

test('a second recording stops the first', async () => {
  const { playbacks } = await renderPlayer({ rows: { calls: [call, buildCall(recordedFields)] } });
  await pressButton('Play recording');

  await pressButton('Play recording');

  expect(playbacks).toMatchObject([{ isReleased: true }, { isReleased: false, phase: 'playing' }]);
});

test('the end of the recording returns the player to its start', async () => {
  const { playbacks } = await renderPlayer();
  await pressButton('Play recording');

  await act(async () => playbacks[0]?.emitStatus({ phase: 'finished', positionSec: 120 }));

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 0 });
  expect(screen.getByRole('button', { name: 'Play recording' })).toBeOnTheScreen();
});

test('a playback error is shown, and play loads the recording again at that position', async () => {
  const { playbacks } = await renderPlayer();
  await pressButton('Play recording');
  await act(async () => playbacks[0]?.emitStatus({ positionSec: 20 }));
  await act(async () => playbacks[0]?.emitStatus({ phase: 'failed', positionSec: 0 }));
  expect(screen.getByText('The recording did not load. Try again.')).toBeOnTheScreen();

  await pressButton('Play recording');

  expect(playbacks[1]).toMatchObject({ phase: 'playing', positionSec: 20 });
});

test('leaving the thread stops the audio', async () => {
  const { playbacks } = await renderPlayer();
  await pressButton('Play recording');

  await pressButton('Edit client');

  expect(playbacks).toMatchObject([{ isReleased: true }]);
});

test('a call that begins stops the audio', async () => {
  const { playbacks } = await renderPlayer({ routes: callRoutes });
  await pressButton('Play recording');

  await pressButton('Call');

  await waitFor(() => expect(playbacks).toMatchObject([{ isReleased: true }]));
});

test('a pause while the audio is buffering keeps the position', async () => {
  const { playbacks } = await renderPlayer();
  await pressButton('Play recording');
  await act(async () => playbacks[0]?.emitStatus({ phase: 'loading', positionSec: 50 }));
  await pressButton('Pause');

  await pressButton('Play recording');

  expect(playbacks.at(-1)).toMatchObject({ phase: 'playing', positionSec: 50 });
});

test('offline, play says that it needs a connection', async () => {
  const { playbacks } = await renderPlayer({ isOnline: false });

  await pressButton('Play recording');

  expect(await screen.findByText(/internet connection/)).toBeOnTheScreen();
  expect(playbacks).toEqual([]);
});

test('a tap on a transcript line plays from that line', async () => {
  const { playbacks } = await renderPlayer({
    routes: { [TRANSCRIPT_ROUTE]: () => ({ status: 200, body: { lines } }) },
  });
  await pressButton('Transcript');

  await fireEvent.press(await screen.findByText('Αιόλου 12, δεύτερος όροφος'));

  expect(playbacks).toMatchObject([{ phase: 'playing', positionSec: 42 }]);
});

test('a transcript that failed to load can be loaded again', async () => {
  const { server } = await renderPlayer({ routes: { [TRANSCRIPT_ROUTE]: () => buildErrorReply(500, 'error') } });
  await pressButton('Transcript');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.setRoute(TRANSCRIPT_ROUTE, () => ({ status: 200, body: { lines } }));

  await fireEvent.press(retryButton);

  expect(await screen.findByText('Αιόλου 12, δεύτερος όροφος')).toBeOnTheScreen();
});
