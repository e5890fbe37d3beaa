import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui';
import { useSubscription } from './useSubscription';

export function RenewalNotice() {
  const { t } = useTranslation('subscription');
  const { data: subscription } = useSubscription();
  if (subscription?.status !== 'expired') return null;
  return (
    <Banner
      icon="subscription"
      message={t('renewalNotice')}
      action={{ label: t('renew'), onPress: () => router.push('/subscription') }}
    />
  );
}
