import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/context';
import { haptics, showToast } from '../../ui';

export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation('common');
  const { clipboard } = useServices();
  return async (text) => {
    await clipboard.copyText(text);
    haptics.tap();
    showToast({ message: t('copied') });
  };
}
