import { useTranslation } from 'react-i18next';

import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { useServices } from '../../services/context';
import { useAccount } from '../../state/hooks';
import { EmptyState } from '../../ui';

export function EmptyInbox() {
  const { t } = useTranslation('inbox');
  const { businessName, businessNumber } = useAccount();
  const { shareSheet } = useServices();

  if (!businessNumber) {
    return <EmptyState icon="call" title={t('empty.title')} message={t('empty.numberPendingMessage')} />;
  }
  const shareText = t('empty.shareText', { business: businessName, number: formatPhoneNumber(businessNumber) });
  return (
    <EmptyState
      icon="call"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.shareNumber'), icon: 'share', onPress: () => shareSheet.shareText(shareText) }}
    />
  );
}
