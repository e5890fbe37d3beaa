import { expect, type APIRequestContext } from '@playwright/test';

interface SentMessages {
  emails: { to: string; subject: string; body: string }[];
  sms: { to: string; body: string }[];
  pushes: { token: string; title: string; body: string; data: { path: string } }[];
}

export type DevConsole = ReturnType<typeof createDevConsole>;

/** The dev console's JSON routes. `path` arguments start with `/dev/`. */
export function createDevConsole(request: APIRequestContext) {
  async function get(path: string) {
    const response = await request.get(path);
    await expect(response).toBeOK();
    return response.json();
  }

  async function post(path: string, data: object = {}) {
    const response = await request.post(path, { data });
    await expect(response).toBeOK();
    return response.status() === 204 ? undefined : response.json();
  }

  function getSentMessages(): Promise<SentMessages> {
    return get('/dev/sent-messages');
  }

  async function getSmsTexts(phone: string): Promise<string[]> {
    const { sms } = await getSentMessages();
    return sms.filter(({ to }) => to === phone).map(({ body }) => body);
  }

  async function getSignInCode(email: string): Promise<string> {
    const { emails } = await getSentMessages();
    const code = emails.findLast(({ to }) => to === email)?.body.match(/\d{6}/)?.[0];
    if (!code) {
      throw new Error(`No sign-in code was sent to ${email}.`);
    }
    return code;
  }

  return { get, post, getSentMessages, getSmsTexts, getSignInCode };
}
