import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { CollectionName } from '../../api/types';
import { MAX_CLIENT_FIELD_LENGTHS } from '../../domain/clientDetails';
import { MAX_PHONE_COUNT } from '../../domain/clients';
import { joinDetails } from '../../domain/text';
import { listTypedTexts } from '../../domain/typedTexts';
import { translateErrorCode, type Namespace } from '../../i18n';
import { useAppDispatch, useRow } from '../../state/hooks';
import {
  DEPENDENCY_REJECTED,
  entryDiscarded,
  entryRetried,
  rejectedEditingChanged,
  type OutboxEntry,
} from '../../state/sync/outboxSlice';
import { Banner, Button, IconButton, Row, Text, useDialogs, useFormat, type IconName } from '../../ui';
import { getClientDisplayName } from '../clients/getClientDisplayName';
import { useCopyText } from '../common/useCopyText';
import { NotSavedCard } from './NotSavedCard';

/** Keeps the reason and the buttons on screen. Copy and Edit give the whole text. */
const MAX_TEXT_LINE_COUNT = 10;

const COLLECTIONS = {
  appointments: { icon: 'appointment', editorPath: '/appointment/:id/edit', namespace: 'calendar' },
  clients: { icon: 'person', editorPath: '/client/:id', namespace: 'clients' },
  notes: { icon: 'note', editorPath: '/note/:id', namespace: 'notes' },
  quotes: { icon: 'quote', editorPath: '/quote/:id', namespace: 'quotes' },
  tasks: { icon: 'task', editorPath: '/task/:id', namespace: 'tasks' },
  templates: { icon: 'template', editorPath: '/template/:id', namespace: 'templates' },
} satisfies Record<string, { icon: IconName; editorPath: string; namespace: Namespace }>;

export function RejectedEntryCard({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation(['sync', 'common']);
  const dispatch = useAppDispatch();
  const { confirm } = useDialogs();
  const copyText = useCopyText();
  const row = useRow(entry.collection as CollectionName, entry.rowId);
  const { clientId, startAt }: OutboxEntry['fields'] = { ...row, ...entry.fields };
  const client = useRow('clients', typeof clientId === 'string' ? clientId : null);
  const format = useFormat();

  const collection = entry.collection as keyof typeof COLLECTIONS;
  const { icon, editorPath, namespace } = COLLECTIONS[collection];
  const text = listTypedTexts(entry.fields).join('\n');
  const subject = joinDetails(
    client ? getClientDisplayName(client) : row && listTypedTexts(row)[0],
    typeof startAt === 'string' && format.relativeDayTime(startAt),
  );
  const { code = '', field } = entry.rejection ?? {};
  const hasEditor = entry.operation === 'create' || (entry.operation === 'update' && row !== undefined);
  // The client form does not show the message draft.
  const isEditable = hasEditor && field !== 'messageDraft';

  function describeRejection(): string {
    if (code === DEPENDENCY_REJECTED) return t('notSaved.dependency');
    if (code === 'does_not_exist' && field === 'clientId') return t('notSaved.clientDeleted');
    // An edit that keeps what a merge added can exceed a limit that the typed value respected.
    if (code === 'max_length' && collection === 'clients' && entry.operation === 'update') {
      if (field === 'phones') return t('notSaved.tooManyPhones', { max: MAX_PHONE_COUNT });
      if (field === 'notes') return t('notSaved.notesTooLong', { max: MAX_CLIENT_FIELD_LENGTHS.notes });
      if (field === 'messageDraft') return t('notSaved.draftTooLong', { max: MAX_CLIENT_FIELD_LENGTHS.messageDraft });
    }
    return translateErrorCode(code, namespace);
  }

  function openEditor(): void {
    dispatch(rejectedEditingChanged(true));
    router.push(editorPath.replace(':id', entry.rowId));
  }

  async function discardEntry(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('notSaved.discardTitle'),
      message: t('notSaved.discardMessage'),
      confirmLabel: t('common:discard'),
      destructive: true,
    });
    if (isConfirmed) dispatch(entryDiscarded(entry.id));
  }

  return (
    <NotSavedCard
      icon={icon}
      title={t(`notSaved.${collection}.${entry.operation}`)}
      subject={subject}
      actions={
        <>
          {!!text && <IconButton icon="copy" color="accent" label={t('common:copy')} onPress={() => copyText(text)} />}
          <IconButton icon="delete" color="error" label={t('common:discard')} onPress={discardEntry} />
        </>
      }
    >
      {!!text && (
        <Text selectable numberOfLines={MAX_TEXT_LINE_COUNT}>
          {text}
        </Text>
      )}
      <Banner rounded tone="error" icon="error" message={describeRejection()} />
      <Row wrap>
        {isEditable && <Button compact icon="edit" label={t('common:edit')} onPress={openEditor} />}
        <Button
          compact
          variant="tonal"
          icon="retry"
          label={t('common:retry')}
          onPress={() => void dispatch(entryRetried(entry.id))}
        />
      </Row>
    </NotSavedCard>
  );
}
