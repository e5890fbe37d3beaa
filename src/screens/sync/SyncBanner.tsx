import { router, useRoute } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAppSelector, useIsOnline, useIsSessionExpired } from '../../state/hooks';
import { selectUnsentEntries } from '../../state/selectors';
import { selectNotSavedCount } from '../../state/unsyncedWork';
import { Banner } from '../../ui';

function OfflineBanner() {
  const { t } = useTranslation('sync');
  const count = useAppSelector((state) => selectUnsentEntries(state).length);
  return <Banner icon="offline" message={count > 0 ? t('banner.offlinePending', { count }) : t('banner.offline')} />;
}

function NotSavedBanner({ count }: { count: number }) {
  const { t } = useTranslation('sync');
  if (useRoute().name === 'not-saved') return null;
  const action = { label: t('banner.review'), onPress: () => router.push('/not-saved') };
  return <Banner tone="error" icon="error" message={t('banner.notSaved', { count })} action={action} />;
}

export function SyncBanner() {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const isExpired = useIsSessionExpired();
  const hasStorageFailed = useAppSelector((state) => state.session.hasStorageFailed);
  const notSavedCount = useAppSelector((state) => (state.outbox.isEditingRejected ? 0 : selectNotSavedCount(state)));
  return (
    <>
      {isExpired && <Banner icon="lock" message={t('banner.sessionExpired')} />}
      {!isOnline && !isExpired && <OfflineBanner />}
      {notSavedCount > 0 && <NotSavedBanner count={notSavedCount} />}
      {hasStorageFailed && <Banner tone="error" icon="warning" message={t('banner.storageFailed')} />}
    </>
  );
}
