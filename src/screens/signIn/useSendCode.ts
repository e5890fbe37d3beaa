import { readData } from '../../api/client';
import { requireApiError } from '../../api/errors';
import { getDeviceLanguage, translateErrorCode } from '../../i18n';
import { useApi } from '../../state/hooks';

/** Returns a function that e-mails a sign-in code, and throws ApiError if the server refuses. */
export function useSendCode(): (email: string) => Promise<void> {
  const api = useApi();
  return async (email) => {
    await readData(api.POST('/auth/code', { body: { email, language: getDeviceLanguage() } }));
  };
}

/** Translates a failed sign-in request. The server answers 503 when its mail server is unavailable. */
export function translateSignInError(cause: unknown): string {
  const { status, code } = requireApiError(cause);
  return translateErrorCode(status === 503 ? 'mail_unavailable' : code, 'auth');
}
