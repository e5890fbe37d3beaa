import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useIsOnline, useIsPending } from '../../state/hooks';
import { failedUploadsRetried } from '../../state/photoUploadsSlice';
import { Banner, CardBubble, Icon, Row, Text, useFormat } from '../../ui';
import { PhotoGrid } from '../photos/PhotoGrid';
import { useNotePhotos, type Note } from './useNotePhotos';

export function NoteBubble({ note }: { note: Note }) {
  const { t } = useTranslation(['notes', 'common']);
  const format = useFormat();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isPending = useIsPending(note.id);
  const { photos, uploads } = useNotePhotos(note);
  const failedCount = isOnline ? uploads.filter((upload) => upload.hasFailed).length : 0;

  return (
    <CardBubble
      direction="out"
      icon="note"
      tone="warning"
      title={t('title')}
      subtitle={`${format.time(note.createdAt)} · ${t('private')}`}
      trailing={<Icon name="lock" size={16} />}
      onPress={() => router.push(`/note/${note.id}`)}
    >
      {note.text !== '' && <Text selectable>{note.text}</Text>}
      {photos.length > 0 && <PhotoGrid photos={photos.map((photo) => photo.source)} />}
      {failedCount > 0 && (
        <Banner
          rounded
          tone="error"
          message={t('uploadFailed', { count: failedCount })}
          action={{ label: t('common:retry'), onPress: () => dispatch(failedUploadsRetried()) }}
        />
      )}
      {failedCount === 0 && (isPending || uploads.length > 0) && (
        <Row gap="xs">
          <Icon name="pending" size={14} color="warning" />
          <Text variant="caption" color="warning">
            {isOnline && uploads.length > 0 ? t('uploading', { count: uploads.length }) : t('common:pendingSync')}
          </Text>
        </Row>
      )}
    </CardBubble>
  );
}
