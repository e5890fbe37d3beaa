import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Row as StoredRow } from '../../api/types';
import { getSmsPhone } from '../../domain/clients';
import { useIsOnline } from '../../state/hooks';
import { Banner, Button, Card, Chip, FormScreen, FormTextField, Row, Text } from '../../ui';
import { ClientPickerField } from '../clients/ClientPickerField';
import { getClientDisplayName } from '../clients/getClientDisplayName';
import { GapNotice } from '../messaging/GapNotice';
import { SmsCounter } from '../messaging/SmsCounter';
import { TemplateSheet } from '../messaging/TemplateSheet';
import { SendTimeCard } from './SendTimeCard';
import { useScheduledMessageForm, type Prefill } from './useScheduledMessageForm';

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

type ScheduledMessageFormProps = { prefill: Prefill; scheduledMessage?: StoredRow<'scheduledMessages'> };

export function ScheduledMessageForm({ prefill, scheduledMessage }: ScheduledMessageFormProps) {
  const { t } = useTranslation(['scheduled', 'messaging', 'common']);
  const isOnline = useIsOnline();
  const [isTemplateSheetOpen, setIsTemplateSheetOpen] = useState(false);
  const { form, client, text, body, sendAt, ...editor } = useScheduledMessageForm(prefill, scheduledMessage);
  const { errors } = form.formState;

  const isClosed =
    !!scheduledMessage && (scheduledMessage.messageId !== null || scheduledMessage.status === 'cancelled');
  const failureReason = scheduledMessage?.failureReason;
  const blockingReason = [
    isClosed && !editor.isCancelling && t('messaging:errors.not_pending'),
    client && getSmsPhone(client) === null && t('messaging:errors.no_mobile'),
    !isOnline && t('common:needsConnection'),
  ].find(Boolean);
  // On a small phone the time fields are below the fold, so their error goes in the pinned footer.
  const footerMessage = blockingReason || errors.sendAt?.message || editor.errorMessage;
  const editLabel = failureReason ? t('reschedule') : t('common:save');

  return (
    <FormScreen
      title={t(scheduledMessage ? 'edit' : 'new')}
      subtitle={prefill.clientId && client && getClientDisplayName(client)}
      footer={
        <>
          {!!footerMessage && (
            <Text role="alert" variant="caption" color="error" align="center">
              {footerMessage}
            </Text>
          )}
          <Button
            label={scheduledMessage ? editLabel : t('schedule')}
            disabled={!!blockingReason}
            loading={editor.isSaving}
            onPress={editor.saveMessage}
          />
        </>
      }
    >
      {failureReason && <Banner rounded tone="error" icon="failed" message={t(`messaging:errors.${failureReason}`)} />}
      {scheduledMessage?.appointmentId && (
        <Banner rounded tone="accent" icon="reminder" message={t('reminderNotice')} />
      )}

      <Card>
        {!prefill.clientId && (
          <ClientPickerField
            label={t('fields.client')}
            clientId={client?.id ?? null}
            error={errors.clientId?.message}
            onChange={(clientId) => form.setValue('clientId', clientId ?? '', EDIT_OPTIONS)}
          />
        )}
        <FormTextField multiline control={form.control} name="body" label={t('fields.body')} />
        <GapNotice
          clientId={client?.id ?? ''}
          text={text}
          onChangeText={(filledText) => form.setValue('body', filledText, EDIT_OPTIONS)}
        />
        <Row wrap justify="space-between">
          <Chip
            icon="template"
            label={t('messaging:composer.templates')}
            disabled={!client}
            onPress={() => setIsTemplateSheetOpen(true)}
          />
          {body !== '' && <SmsCounter text={body} />}
        </Row>
      </Card>

      <SendTimeCard value={sendAt} onChange={(newSendAt) => form.setValue('sendAt', newSendAt, EDIT_OPTIONS)} />

      {scheduledMessage && !isClosed && (
        <Button
          variant="destructive"
          label={t('cancel')}
          disabled={!isOnline}
          loading={editor.isCancelling}
          onPress={() => editor.cancelMessage(scheduledMessage.id)}
        />
      )}
      {isTemplateSheetOpen && client && (
        <TemplateSheet
          client={client}
          onSelect={(templateText) => form.setValue('body', `${text.trim()} ${templateText}`.trim(), EDIT_OPTIONS)}
          onClose={() => setIsTemplateSheetOpen(false)}
        />
      )}
    </FormScreen>
  );
}
