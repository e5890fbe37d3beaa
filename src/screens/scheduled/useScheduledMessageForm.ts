import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import type { ApiError } from '../../api/errors';
import type { Row } from '../../api/types';
import { getTomorrowMorning } from '../../domain/sendTimes';
import { MAX_SMS_LENGTH } from '../../domain/smsSegments';
import { findPlaceholders } from '../../domain/templates';
import { translateErrorCode } from '../../i18n';
import { useAccount, useRow } from '../../state/hooks';
import { useCommand } from '../../state/useCommand';
import { useOutbox } from '../../state/useOutbox';
import { haptics, showToast, useDialogs, useFormat, useNow, useUnsavedChangesGuard } from '../../ui';
import { fillForClient } from '../messaging/placeholderValues';

export type Prefill = { clientId?: string; body?: string; sendAt?: string };

type FormValues = Required<Prefill>;

/** The editor's values and actions. The server checks the range of `sendAt`, since saving needs a connection. */
export function useScheduledMessageForm(prefill: Prefill, scheduledMessage?: Row<'scheduledMessages'>) {
  const { t } = useTranslation(['scheduled', 'errors']);
  const account = useAccount();
  const format = useFormat();
  const now = useNow();
  const outbox = useOutbox();
  const { confirm } = useDialogs();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const prefilledTime = Date.parse(prefill.sendAt ?? '') || getTomorrowMorning(now, format.timeZone);
  const form = useForm<FormValues>({
    resolver: valibotResolver(
      v.object({
        clientId: v.pipe(v.string(), v.nonEmpty(t('errors:required'))),
        body: v.pipe(v.string(), v.trim(), v.nonEmpty(t('errors:required'))),
        sendAt: v.string(),
      }),
    ),
    defaultValues: {
      clientId: prefill.clientId ?? '',
      body: prefill.body ?? '',
      sendAt: new Date(prefilledTime).toISOString(),
    },
  });
  const leave = useUnsavedChangesGuard(form.formState.isDirty);
  const [clientId, text, sendAt] = useWatch({ control: form.control, name: ['clientId', 'body', 'sendAt'] });
  const client = useRow('clients', clientId);
  const body = client ? fillForClient(text, client, account) : text;

  const saveCommand = useCommand((api, values: FormValues) =>
    scheduledMessage
      ? api.PATCH('/scheduled-messages/{id}', {
          params: { path: { id: scheduledMessage.id } },
          body: { body: values.body, sendAt: values.sendAt },
        })
      : api.POST('/scheduled-messages', { body: values }),
  );
  const cancelCommand = useCommand((api, id: string) =>
    api.POST('/scheduled-messages/{id}/cancel', { params: { path: { id } } }),
  );

  function showError({ code, field }: ApiError) {
    const message = translateErrorCode(code, 'messaging');
    if (field === 'sendAt' || field === 'body') form.setError(field, { message });
    else setErrorMessage(message);
  }

  const saveMessage = form.handleSubmit(async () => {
    setErrorMessage(null);
    if (findPlaceholders(body).length > 0) return form.setError('body', { message: t('unfilledGaps') });
    if (body.length > MAX_SMS_LENGTH) {
      return form.setError('body', { message: t('errors:tooLong', { max: MAX_SMS_LENGTH }) });
    }

    const result = await saveCommand.run({ clientId, body, sendAt });
    if (!result.ok) return showError(result.error);

    const isFromDraft = !scheduledMessage && client && client.messageDraft === prefill.body;
    if (isFromDraft) outbox.update('clients', client.id, { messageDraft: '' });
    haptics.success();
    showToast({ tone: 'success', message: t('willSend', { when: format.relativeDayTime(sendAt, { inline: true }) }) });
    leave();
  });

  async function cancelMessage(id: string) {
    const isConfirmed = await confirm({
      title: t('cancelTitle'),
      message: t('cancelMessage'),
      confirmLabel: t('confirmCancel'),
      cancelLabel: t('keep'),
      destructive: true,
    });
    if (!isConfirmed) return;

    const result = await cancelCommand.run(id);
    if (!result.ok) return showError(result.error);
    showToast({ message: t('cancelled') });
    leave();
  }

  return {
    form,
    client,
    text,
    body,
    sendAt,
    errorMessage,
    saveMessage,
    cancelMessage,
    isSaving: saveCommand.isRunning,
    isCancelling: cancelCommand.isRunning,
  };
}
