import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { CollectionName } from '../../api/types';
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
  const isEditable = entry.operation === 'create' || (entry.operation === 'update' && row !== undefined);

  function describeRejection(): string {
    const { code = '', field } = entry.rejection ?? {};
    if (code === DEPENDENCY_REJECTED) return t('notSaved.dependency');
    if (code === 'does_not_exist' && field === 'clientId') return t('notSaved.clientDeleted');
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
      {!!text && <Text selectable>{text}</Text>}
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
