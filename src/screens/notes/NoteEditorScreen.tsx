import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Client } from '../../state/clients';
import { useEditedRow } from '../../state/useEditedRow';
import { Button, Card, FormScreen, FieldError, haptics, TextField, useDialogs, useUnsavedChangesGuard } from '../../ui';
import { getClientDisplayName } from '../clients/getClientDisplayName';
import { MissingRowScreen } from '../common/MissingRowScreen';
import { PhotoGrid } from '../photos/PhotoGrid';
import { NotePhotoButtons } from './NotePhotoButtons';
import { useNoteDraft } from './useNoteDraft';
import type { Note } from './useNotePhotos';

const MAX_NOTE_LENGTH = 5000;

export function NoteEditorScreen() {
  const { t } = useTranslation('notes');
  const { noteId, clientId } = useLocalSearchParams<{ noteId?: string; clientId?: string }>();
  const note = useEditedRow('notes', noteId);
  const client = useEditedRow('clients', note?.clientId ?? clientId);

  if (!client) return <MissingRowScreen title={t('title')} icon="note" message={t('notFound')} />;
  return <NoteEditor client={client} note={note} />;
}

function NoteEditor({ client, note }: { client: Client; note: Note | undefined }) {
  const { t } = useTranslation(['notes', 'common']);
  const { confirm } = useDialogs();
  const draft = useNoteDraft(client.id, note);
  const leave = useUnsavedChangesGuard(draft.isDirty);
  const [status, setStatus] = useState<'editing' | 'validating' | 'saving' | 'failed'>('editing');
  const isEmpty = draft.text.trim() === '' && draft.photos.length === 0;

  async function submit() {
    if (isEmpty) return setStatus('validating');
    setStatus('saving');
    try {
      await draft.saveNote();
    } catch {
      return setStatus('failed');
    }
    haptics.success();
    leave();
  }

  async function confirmDelete(noteId: string) {
    const options = { title: t('deleteTitle'), message: t('deleteMessage'), confirmLabel: t('common:delete') };
    if (!(await confirm({ ...options, destructive: true }))) return;
    leave();
    draft.deleteNote(noteId);
  }

  return (
    <FormScreen
      title={t(note ? 'title' : 'newTitle')}
      subtitle={getClientDisplayName(client)}
      footer={
        <>
          <FieldError message={status === 'failed' ? t('saveFailed') : undefined} />
          <Button label={t('common:save')} loading={status === 'saving'} onPress={submit} />
        </>
      }
    >
      <Card>
        <TextField
          label={t('text')}
          placeholder={t('textPlaceholder')}
          hint={t('privateHelp')}
          error={status === 'validating' && isEmpty ? t('emptyError') : undefined}
          value={draft.text}
          onChangeText={draft.setText}
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
      </Card>
      <Card title={t('photos')}>
        {draft.photos.length > 0 && (
          <PhotoGrid photos={draft.photos.map((photo) => photo.source)} onRemove={draft.removePhoto} />
        )}
        <NotePhotoButtons photoCount={draft.photos.length} onPick={draft.addPhotos} />
      </Card>
      {note && (
        <Button variant="destructive" icon="delete" label={t('delete')} onPress={() => void confirmDelete(note.id)} />
      )}
    </FormScreen>
  );
}
