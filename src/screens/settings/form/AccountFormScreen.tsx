import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../state/hooks';
import { Button, FormScreen, showToast, Text, useUnsavedChangesGuard } from '../../../ui';
import { useUpdateAccount } from '../useUpdateAccount';
import { showAccountError, useAccountForm, type AccountFields } from './useAccountForm';

type AccountFormScreenProps = { title: string; fields: readonly (keyof AccountFields)[]; children: ReactNode };

/** Edits `fields` of the account. Only changed fields are sent, so edits from another phone are kept. */
export function AccountFormScreen({ title, fields, children }: AccountFormScreenProps) {
  const { t } = useTranslation();
  const form = useAccountForm();
  const isOnline = useIsOnline();
  const updateAccount = useUpdateAccount();
  const { isDirty, dirtyFields } = form.formState;
  const leave = useUnsavedChangesGuard(isDirty);

  const save = form.handleSubmit(async (values) => {
    const changes = Object.fromEntries(fields.filter((name) => dirtyFields[name]).map((name) => [name, values[name]]));
    const result = await updateAccount.run(changes);
    if (!result.ok) return showAccountError(form, result.error, fields);
    showToast({ message: t('saved'), tone: 'success' });
    leave();
  });

  const footer = (
    <>
      {!isOnline && (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('needsConnection')}
        </Text>
      )}
      <Button label={t('save')} disabled={!isOnline} loading={updateAccount.isRunning} onPress={save} />
    </>
  );
  return (
    <FormProvider {...form}>
      <FormScreen title={title} footer={footer}>
        {children}
      </FormScreen>
    </FormProvider>
  );
}
