import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../ui';

export function NotFoundScreen() {
  const { t } = useTranslation('sync');
  return (
    <Screen title="Oriste">
      <EmptyState
        icon="link"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
