import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { readData } from '../../api/client';
import { requireApiError } from '../../api/errors';
import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { translateErrorCode } from '../../i18n';
import { useAccount, useApi } from '../../state/hooks';
import { useSession } from '../../state/useSession';
import { Button, Card, IconLine, Screen, showToast, useDialogs } from '../../ui';

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const { confirm } = useDialogs();
  const { email, businessNumber } = useAccount();
  const api = useApi();
  const session = useSession();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { email }),
      confirmLabel: t('deletion.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    try {
      await readData(api.DELETE('/account'));
      await session.signOut();
      showToast({ message: t('deletion.deleted') });
    } catch (error) {
      showToast({ message: translateErrorCode(requireApiError(error).code), tone: 'error' });
    } finally {
      setIsDeleting(false);
    }
  }

  return (
    <Screen
      scroll
      title={t('deletion.title')}
      footer={
        <Button
          variant="destructive"
          icon="delete"
          label={t('deletion.title')}
          loading={isDeleting}
          onPress={deleteAccount}
        />
      }
    >
      <Card title={t('deletion.heading')}>
        <IconLine icon="clients" tone="error" text={t('deletion.data')} />
        <IconLine icon="microphone" tone="error" text={t('deletion.files')} />
        {businessNumber && (
          <IconLine
            icon="callOutline"
            tone="error"
            text={t('deletion.number', { number: formatPhoneNumber(businessNumber) })}
          />
        )}
        <IconLine icon="device" tone="error" text={t('deletion.sessions')} />
      </Card>
      <Button
        variant="surface"
        icon="export"
        label={t('deletion.exportFirst')}
        onPress={() => router.push('/settings/export')}
      />
    </Screen>
  );
}
