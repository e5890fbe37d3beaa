import type { PushService } from '../../src/services/push';
import { createFakePushService } from './push';

const POLL_INTERVAL_MS = 2000;

interface SentPush {
  token: string;
  title: string;
  body: string;
  data: { path: string };
}

/** Replays the pushes that the dev server recorded for this tab as browser notifications, if those are allowed. */
export function createBrowserPushService(apiUrl: string): PushService {
  const fake = createFakePushService();

  async function replayPushes(): Promise<void> {
    if (Notification.permission !== 'granted') return;
    const token = await fake.register();
    const { pushes }: { pushes: SentPush[] } = await (await fetch(`${apiUrl}/dev/sent-messages`)).json();
    const newPushes = pushes.filter((push) => push.token === token).slice(fake.receivedPushes.length);
    for (const { title, body, data } of newPushes) {
      const push = { title, body, path: data.path };
      fake.receivePush(push);
      new Notification(title, { body }).addEventListener('click', () => {
        window.focus();
        fake.openPush(push);
      });
    }
  }

  setInterval(() => replayPushes().catch(console.warn), POLL_INTERVAL_MS);
  return {
    ...fake,
    register() {
      void Notification.requestPermission();
      return fake.register();
    },
  };
}
