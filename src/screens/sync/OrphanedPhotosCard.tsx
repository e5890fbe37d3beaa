import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/context';
import type { Client } from '../../state/clients';
import { useAppDispatch, useRow } from '../../state/hooks';
import { uploadsMoved } from '../../state/photoUploadsSlice';
import { useOutbox } from '../../state/useOutbox';
import { Banner, Button, haptics, IconButton, Row, showToast, useDialogs } from '../../ui';
import { ClientPicker } from '../clients/ClientPicker';
import { getClientDisplayName } from '../clients/getClientDisplayName';
import { useNoteUploads, useRemoveUpload } from '../notes/useNotePhotos';
import { PhotoGrid } from '../photos/PhotoGrid';
import { NotSavedCard } from './NotSavedCard';

/** The unsent photos of the note `noteId`, which was deleted or refused. */
export function OrphanedPhotosCard({ noteId }: { noteId: string }) {
  const { t } = useTranslation(['sync', 'common']);
  const { uploadFiles } = useServices();
  const { confirm } = useDialogs();
  const dispatch = useAppDispatch();
  const outbox = useOutbox();
  const removeUpload = useRemoveUpload();
  const uploads = useNoteUploads(noteId);
  const client = useRow('clients', uploads.at(-1)?.clientId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const count = uploads.length;

  function saveInNewNote(owner: Client): void {
    const clientId = owner.id;
    const newNoteId = outbox.create('notes', { clientId, text: '', photoIds: [], removedPhotoIds: [] });
    dispatch(uploadsMoved({ fromNoteId: noteId, toNoteId: newNoteId, clientId }));
    haptics.success();
    showToast({ tone: 'success', message: t('notSaved.photos.saved', { name: getClientDisplayName(owner) }) });
  }

  async function discardPhotos(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('notSaved.photos.discardTitle', { count }),
      message: t('notSaved.photos.discardMessage', { count }),
      confirmLabel: t('common:discard'),
      destructive: true,
    });
    if (isConfirmed) uploads.forEach(removeUpload);
  }

  return (
    <NotSavedCard
      icon="photos"
      title={t('notSaved.photos.title', { count })}
      subject={client && getClientDisplayName(client)}
      actions={<IconButton icon="delete" color="error" label={t('common:discard')} onPress={discardPhotos} />}
    >
      <PhotoGrid photos={uploads.map(({ fileKey }) => ({ uri: uploadFiles.getFileUri(fileKey) }))} />
      <Banner rounded tone="error" icon="error" message={t('notSaved.photos.reason', { count })} />
      <Row wrap>
        <Button
          compact
          icon="note"
          label={t('notSaved.photos.save')}
          onPress={() => (client ? saveInNewNote(client) : setIsPickerVisible(true))}
        />
      </Row>
      <ClientPicker visible={isPickerVisible} onSelect={saveInNewNote} onClose={() => setIsPickerVisible(false)} />
    </NotSavedCard>
  );
}
