import { router } from 'expo-router';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount, useIsSessionExpired } from '../../state/hooks';
import { useCommand } from '../../state/useCommand';
import { Button, Card, useDialogs, useUnsavedInput } from '../../ui';
import { BusinessNumberCard } from '../settings/BusinessNumberCard';
import { BUSINESS_FIELDS, BusinessFields } from '../settings/form/BusinessFields';
import { ReplyField } from '../settings/form/ReplyField';
import { showAccountError, useAccountForm, type AccountFields } from '../settings/form/useAccountForm';
import { VatRateField } from '../settings/form/VatRateField';
import { WorkingHoursFields } from '../settings/form/WorkingHoursFields';
import { useSignOutPrompt } from '../sync/useSignOutPrompt';
import { PermissionStep } from './PermissionStep';
import { StepScreen, type Step } from './StepScreen';

export function OnboardingScreen() {
  const { t } = useTranslation(['auth', 'settings', 'common']);
  const { isOnboarded } = useAccount();
  const isExpired = useIsSessionExpired();
  const { confirm } = useDialogs();
  const form = useAccountForm();
  const requestSignOut = useSignOutPrompt();
  const onboard = useCommand((api, body: AccountFields) => api.POST('/account/onboarding', { body }));
  const [step, setStep] = useState<Step>(isOnboarded ? 'number' : 'business');
  useUnsavedInput(form.formState.isDirty);

  async function submitBusiness(): Promise<void> {
    if (await form.trigger([...BUSINESS_FIELDS, 'defaultVatRateBps'], { shouldFocus: true })) setStep('hours');
  }

  const submitAccount = form.handleSubmit(async (fields) => {
    const result = await onboard.run(fields);
    if (!result.ok) return showAccountError(form, result.error, ['outOfHoursReply']);
    form.reset(form.getValues());
    setStep('number');
  });

  /** An expired session ends once the form has no unsaved changes. */
  async function discardChanges(): Promise<void> {
    const shouldDiscard = await confirm({
      title: t('common:unsavedChanges.title'),
      message: t('common:unsavedChanges.message'),
      confirmLabel: t('common:discard'),
      destructive: true,
    });
    if (shouldDiscard) form.reset();
  }

  function renderContinueButton(onPress: () => void) {
    return <Button label={t('onboarding.continue')} loading={onboard.isRunning} onPress={onPress} />;
  }

  function renderStep() {
    switch (step) {
      case 'business':
        return (
          <StepScreen
            step={step}
            help={t('onboarding.business.help')}
            onBack={requestSignOut}
            footer={renderContinueButton(submitBusiness)}
          >
            <Card>
              <BusinessFields />
              <VatRateField />
            </Card>
          </StepScreen>
        );
      case 'hours':
        return (
          <StepScreen
            step={step}
            help={t('onboarding.hours.help')}
            onBack={() => setStep('business')}
            footer={renderContinueButton(() => setStep('reply'))}
          >
            <WorkingHoursFields />
          </StepScreen>
        );
      case 'reply':
        return (
          <StepScreen
            step={step}
            help={t('onboarding.reply.help')}
            onBack={() => setStep('hours')}
            footer={
              isExpired ? (
                <Button label={t('onboarding.signInAgain')} onPress={discardChanges} />
              ) : (
                renderContinueButton(submitAccount)
              )
            }
          >
            <Card>
              <ReplyField name="outOfHoursReply" label={t('settings:reply.text')} />
            </Card>
          </StepScreen>
        );
      case 'number':
        return (
          <StepScreen
            step={step}
            help={t('onboarding.number.help')}
            footer={renderContinueButton(() => setStep('microphone'))}
          >
            <BusinessNumberCard />
          </StepScreen>
        );
      case 'microphone':
        return <PermissionStep name={step} onDone={() => setStep('notifications')} />;
      case 'notifications':
        return <PermissionStep name={step} onDone={() => router.replace('/')} />;
    }
  }

  // The key resets the scroll position between steps.
  return (
    <FormProvider key={step} {...form}>
      {renderStep()}
    </FormProvider>
  );
}
