import { readData } from '../../api/client';
import { getDeviceLanguage } from '../../i18n';
import { useApi } from '../../state/hooks';

/** Returns a function that e-mails a sign-in code, and throws ApiError if the server refuses. */
export function useSendCode(): (email: string) => Promise<void> {
  const api = useApi();
  return async (email) => {
    await readData(api.POST('/auth/code', { body: { email, language: getDeviceLanguage() } }));
  };
}
