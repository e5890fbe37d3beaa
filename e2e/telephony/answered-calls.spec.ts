import { getButton } from '../support/locators';
import { fetchRows } from '../support/rows';
import { signIn } from '../support/signIn';
import { detectNoticeParts, detectSpeakers, VOICES } from './support/audio';
import { detectRecordedSpeakers, expectCalls, waitForTalkTime } from './support/calls';
import { expect, test, waitForUploader } from './support/fixtures';
import { SUMMARY } from './support/providers';
import { caller } from './support/sippScenarios';

test('an answered call is announced, recorded per speaker, transcribed and summarized', async ({
  app,
  technician,
  callTechnician,
  carrier,
  providers,
}) => {
  callTechnician(caller.talkUntilHangUp());
  await getButton(app, 'Απάντηση').click();
  await waitForTalkTime(app, 11);
  await getButton(app, 'Τερματισμός').click();
  await carrier.expectScenarioToComplete();

  await test.step('the caller hears the whole notice, and the technician', () => {
    expect(detectNoticeParts(carrier.getHeardAudio())).toEqual(['start', 'end']);
    expect(detectSpeakers(carrier.getHeardAudio())).toEqual(['technician']);
  });
  await test.step('the summary appears in the thread', async () => {
    await expect(app).toHaveURL(/\/thread\//);
    await expect(app.getByText(SUMMARY).filter({ visible: true })).toBeVisible();
  });
  await test.step('each voice has its own channel', async () => {
    expect(await detectRecordedSpeakers(app, technician)).toEqual([['client'], ['technician']]);
  });
  await test.step('the model servers receive the documented formats', () => {
    const expectedRequest = {
      model: 'test-transcriber',
      language: 'el',
      response_format: 'verbose_json',
      channelCount: 1,
      sampleRate: 16_000,
    };
    expect(providers.transcriptionRequests.slice(-2)).toEqual([expectedRequest, expectedRequest]);
    expect(providers.prompts.at(-1)).toContain(VOICES.client.text);
  });
  await test.step('the duration excludes the notice', async () => {
    const [call] = await fetchRows(technician, 'calls');
    expect(Date.parse(call.answeredAt) - Date.parse(call.startedAt)).toBeGreaterThan(4000);
    expect(call.durationSec * 1000).toBe(Date.parse(call.endedAt) - Date.parse(call.answeredAt));
  });
  await waitForUploader();
});

test('with the notice off, the caller hears only the technician', async ({
  app,
  technician,
  callTechnician,
  carrier,
}) => {
  await technician.api.patch('/account', { data: { recordAnnouncement: false } });

  callTechnician(caller.talkUntilHangUp());
  await getButton(app, 'Απάντηση').click();
  await waitForTalkTime(app, 3);
  await getButton(app, 'Τερματισμός').click();

  await carrier.expectScenarioToComplete();
  expect(detectNoticeParts(carrier.getHeardAudio())).toEqual([]);
  expect(detectSpeakers(carrier.getHeardAudio())).toEqual(['technician']);
  await expectCalls(technician, [{ status: 'answered', hasRecording: true, summaryState: 'none' }]);
});

test('a phone that starts and registers after the wake-up push takes the call', async ({
  app,
  technician,
  callTechnician,
  carrier,
  providers,
}) => {
  const voipToken = `voip-${technician.pushToken}`;
  await technician.api.patch('/devices/current', { data: { voipToken } });
  await app.goto('about:blank');

  callTechnician(caller.talkUntilHangUp());
  await expect.poll(() => providers.getPushes(voipToken)).toMatchObject([{ data: { messageType: 'incomingCall' } }]);
  await app.goto('/');
  await getButton(app, 'Απάντηση').click();
  await waitForTalkTime(app, 1);
  await getButton(app, 'Τερματισμός').click();

  await carrier.expectScenarioToComplete();
  await expectCalls(technician, [{ status: 'answered' }]);
});

test('two phones ring, and one stops when the other answers', async ({
  app,
  browser,
  devConsole,
  technician,
  callTechnician,
  carrier,
}) => {
  const secondApp = await browser.newPage();
  await signIn(secondApp, devConsole, technician.email);

  callTechnician(caller.talkUntilHangUp());
  await expect(getButton(app, 'Απάντηση')).toBeVisible();
  await getButton(secondApp, 'Απάντηση').click();

  await expect(getButton(app, 'Απάντηση')).toBeHidden();
  await waitForTalkTime(secondApp, 1);
  await getButton(secondApp, 'Τερματισμός').click();
  await carrier.expectScenarioToComplete();
  await expectCalls(technician, [{ status: 'answered' }]);
  await secondApp.close();
});

test('a phone that vanishes ends the call and keeps the recording', async ({
  app,
  technician,
  callTechnician,
  carrier,
}) => {
  await technician.api.patch('/account', { data: { recordAnnouncement: false } });
  callTechnician(caller.talkUntilHangUp());
  await getButton(app, 'Απάντηση').click();
  await waitForTalkTime(app, 2);

  // A crashed page sends neither a BYE nor a DTLS close.
  await expect(app.goto('chrome://crash')).rejects.toThrow();

  await carrier.expectScenarioToComplete();
  await expectCalls(technician, [{ status: 'answered', hasRecording: true }]);
});

test('a call in progress survives a server outage, and its recording arrives afterwards', async ({
  app,
  technician,
  callTechnician,
  carrier,
  server,
}) => {
  await technician.api.patch('/account', { data: { recordAnnouncement: false } });
  callTechnician(caller.talkUntilHangUp());
  await getButton(app, 'Απάντηση').click();
  await waitForTalkTime(app, 0);

  await server.stop();
  await waitForTalkTime(app, 3);
  await getButton(app, 'Τερματισμός').click();
  await carrier.expectScenarioToComplete();
  await server.start();

  expect(await detectRecordedSpeakers(app, technician)).toEqual([['client'], ['technician']]);
});
