import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import el from './el';
import en from './en';

const resources = { el, en };

export type Language = keyof typeof resources;
export type Namespace = keyof typeof el;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof el;
  }
}

function isLanguage(code: string | null): code is Language {
  return code !== null && code in resources;
}

/** Returns the phone's most preferred supported language, or Greek. */
export function getDeviceLanguage(): Language {
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguage) ?? 'el'
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: 'el',
  defaultNS: 'common',
  initAsync: false,
  // React renders the result as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

const SHARED_ERROR_KEYS: Record<string, keyof typeof el.errors> = {
  offline: 'network',
  network_error: 'network',
  required: 'required',
  blank: 'required',
  null: 'required',
  invalid: 'invalid',
  invalid_choice: 'invalid',
  min_value: 'invalid',
  max_value: 'invalid',
  max_length: 'overLimit',
  not_found: 'notFound',
  does_not_exist: 'notFound',
  throttled: 'throttled',
  unsaved_changes: 'unsavedChanges',
};

/** Translates an API error code, preferring the `errors.<code>` key of `namespace` to the shared text. */
export function translateErrorCode(code: string, namespace: Namespace = 'common'): string {
  const sharedMessage = i18n.t(SHARED_ERROR_KEYS[code] ?? 'generic', { ns: 'errors' });
  return i18n.t(`errors.${code}`, { ns: namespace, defaultValue: sharedMessage });
}
