import { useTranslation } from 'react-i18next';

import type { PermissionName } from '../../services/permissions';
import { Button, EmptyState } from '../../ui';
import { usePermission } from '../common/usePermission';
import { StepScreen, type Step } from './StepScreen';

type PermissionStepProps = { name: PermissionName; steps?: readonly Step[]; onDone: () => void };

/** Explains a permission before the system asks for it. Onboarding continues whatever the answer. */
export function PermissionStep({ name, steps, onDone }: PermissionStepProps) {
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
    <StepScreen step={name} steps={steps} footer={footer}>
      <EmptyState icon={name} title={t(`onboarding.${name}.heading`)} message={t(`onboarding.${name}.help`)} />
    </StepScreen>
  );
}
