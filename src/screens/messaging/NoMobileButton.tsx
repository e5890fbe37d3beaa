import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Chip, useDialogs } from '../../ui';

type NoMobileButtonProps = { clientId: string; onChooseViber: () => void };

/** Replaces Send for a client who cannot receive an SMS, and offers the alternatives. */
export function NoMobileButton({ clientId, onChooseViber }: NoMobileButtonProps) {
  const { t } = useTranslation('messaging');
  const { chooseAction } = useDialogs();

  async function offerAlternatives() {
    const choice = await chooseAction({
      title: t('composer.noMobileTitle'),
      message: t('composer.noMobileHelp'),
      options: [
        { value: 'addMobile', label: t('composer.addMobile'), icon: 'edit' },
        { value: 'viber', label: t('composer.useViber'), icon: 'viber' },
      ],
    });
    if (choice === 'addMobile') router.push(`/client/${clientId}`);
    if (choice === 'viber') onChooseViber();
  }

  return <Chip tone="warning" label={t('composer.noMobile')} onPress={offerAlternatives} />;
}
