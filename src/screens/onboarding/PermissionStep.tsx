import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../ui';
import { usePermission } from '../permissions/usePermission';
import { StepScreen } from './StepScreen';

/** Explains a permission before the system asks for it. Onboarding continues whatever the answer. */
export function PermissionStep({ name, onDone }: { name: 'microphone' | 'notifications'; onDone: () => void }) {
  const { t } = useTranslation('auth');
  const { request } = usePermission(name);

  async function requestPermission(): Promise<void> {
    await request();
    onDone();
  }

  const footer = (
    <>
      <Button label={t(`onboarding.${name}.allow`)} onPress={requestPermission} />
      <Button label={t('onboarding.skip')} variant="text" onPress={onDone} />
    </>
  );
  return (
    <StepScreen step={name} footer={footer}>
      <EmptyState icon={name} title={t(`onboarding.${name}.heading`)} message={t(`onboarding.${name}.help`)} />
    </StepScreen>
  );
}
