import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPlan } from '../../../domain/contactImport';
import { useServices } from '../../../services/context';
import { buildNewClient } from '../../../state/clients';
import { useOutbox } from '../../../state/useOutbox';
import { Button, EmptyState, ErrorState, haptics, Screen, SkeletonList } from '../../../ui';
import { ContactSelection } from './ContactSelection';
import { ImportReport } from './ImportReport';
import { useDeviceContacts } from './useDeviceContacts';

export function ContactImportScreen() {
  const { t } = useTranslation(['clients', 'common']);
  const { permissions } = useServices();
  const outbox = useOutbox();
  const { state, reload } = useDeviceContacts();
  const [appliedPlan, setAppliedPlan] = useState<ImportPlan>();

  function applyPlan(plan: ImportPlan) {
    const clients = plan.added.map(({ details }) => buildNewClient(details));
    outbox.createMany('clients', clients);
    haptics.success();
    setAppliedPlan(plan);
  }

  if (appliedPlan) return <ImportReport plan={appliedPlan} />;
  if (state.status === 'loaded' && state.candidates.length > 0) {
    return <ContactSelection candidates={state.candidates} onImport={applyPlan} />;
  }

  const manualEntry = { label: t('add.manual'), onPress: () => router.replace('/client/new') };
  return (
    <Screen
      title={t('import.title')}
      footer={
        state.status === 'denied' && (
          <Button variant="text" label={t('common:openSettings')} onPress={() => permissions.openSettings()} />
        )
      }
    >
      {state.status === 'loading' && <SkeletonList />}
      {state.status === 'failed' && <ErrorState message={t('import.failed')} onRetry={reload} />}
      {state.status === 'denied' && (
        <EmptyState icon="lock" title={t('import.denied')} message={t('import.deniedHelp')} action={manualEntry} />
      )}
      {state.status === 'loaded' && <EmptyState icon="contacts" title={t('import.empty')} action={manualEntry} />}
    </Screen>
  );
}
