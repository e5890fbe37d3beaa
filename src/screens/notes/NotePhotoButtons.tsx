import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/context';
import type { PhotoOrigin } from '../../services/photoPicker';
import { Banner, Button, Row, Text } from '../../ui';

const MAX_PHOTO_COUNT = 10;

export function NotePhotoButtons({ photoCount, onPick }: { photoCount: number; onPick: (uris: string[]) => void }) {
  const { t } = useTranslation(['notes', 'common']);
  const { permissions, photoPicker } = useServices();
  const [activeOrigin, setActiveOrigin] = useState<PhotoOrigin>();
  const [failure, setFailure] = useState<'cameraDenied' | 'pickFailed'>();

  async function pickPhotos(origin: PhotoOrigin) {
    setActiveOrigin(origin);
    setFailure(undefined);
    try {
      const uris = await photoPicker.pickPhotos(origin, MAX_PHOTO_COUNT - photoCount);
      if (uris) onPick(uris);
      else setFailure('cameraDenied');
    } catch {
      setFailure('pickFailed');
    }
    setActiveOrigin(undefined);
  }

  if (photoCount >= MAX_PHOTO_COUNT) {
    return (
      <Text variant="caption" color="onSurfaceVariant">
        {t('photoLimit', { count: MAX_PHOTO_COUNT })}
      </Text>
    );
  }

  const settingsAction = { label: t('common:openSettings'), onPress: () => permissions.openSettings() };
  return (
    <>
      <Row>
        {(['camera', 'library'] as const).map((origin) => (
          <Button
            key={origin}
            grow
            variant="tonal"
            icon={origin === 'camera' ? 'camera' : 'photos'}
            label={t(origin)}
            loading={activeOrigin === origin}
            disabled={activeOrigin !== undefined}
            onPress={() => pickPhotos(origin)}
          />
        ))}
      </Row>
      {failure && (
        <Banner rounded message={t(failure)} action={failure === 'cameraDenied' ? settingsAction : undefined} />
      )}
    </>
  );
}
