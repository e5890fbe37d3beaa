import { useTranslation } from 'react-i18next';

import { PLACEHOLDERS, type PlaceholderValues } from '../../domain/templates';

/** Returns the translated name of each placeholder in brackets, for a preview that has no value for it. */
export function usePlaceholderLabels(): PlaceholderValues {
  const { t } = useTranslation('templates');
  return Object.fromEntries(PLACEHOLDERS.map((name) => [name, `[${t(`placeholders.${name}`)}]`]));
}
