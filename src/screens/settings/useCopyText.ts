import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/context';
import { showToast } from '../../ui';

export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  return async (text) => {
    await clipboard.copyText(text);
    showToast({ message: t('copied'), tone: 'success' });
  };
}
