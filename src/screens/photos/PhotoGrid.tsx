import { Image } from 'expo-image';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createStyles, Icon, IconButton, radii, spacing, Touchable } from '../../ui';
import { PhotoViewer } from './PhotoViewer';
import { getPhotoKey, usePhotoUri, type PhotoSource } from './usePhotoUri';

export type { PhotoSource };

const CELL_PADDING = 3;

interface PhotoGridProps {
  photos: readonly PhotoSource[];
  onRemove?: (index: number) => void;
}

export function PhotoGrid({ photos, onRemove }: PhotoGridProps) {
  const { t } = useTranslation('requests');
  const styles = useStyles();
  // A key rather than an index, so a recycled list row never opens another item's photo.
  const [openedKey, setOpenedKey] = useState<string>();
  const openedIndex = photos.findIndex((photo) => getPhotoKey(photo) === openedKey);
  // The viewer is a modal, which would cover the screen of an incoming call.
  const isFocused = useIsFocused();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={getPhotoKey(photo)} style={styles.cell}>
          <Touchable
            label={t('viewer.photo', { number: index + 1, total: photos.length })}
            onPress={() => setOpenedKey(getPhotoKey(photo))}
            style={styles.thumbnail}
          >
            <Thumbnail photo={photo} />
          </Touchable>
          {onRemove && (
            <IconButton
              variant="tonal"
              tone="neutral"
              icon="close"
              size={30}
              label={t('viewer.remove', { number: index + 1 })}
              style={styles.removeButton}
              onPress={() => onRemove(index)}
            />
          )}
        </View>
      ))}
      {isFocused && openedIndex >= 0 && (
        <PhotoViewer photos={photos} initialIndex={openedIndex} onClose={() => setOpenedKey(undefined)} />
      )}
    </View>
  );
}

function Thumbnail({ photo }: { photo: PhotoSource }) {
  const { uri, hasFailed } = usePhotoUri(photo, 'thumbnail');
  if (!uri) return <Icon name={hasFailed ? 'offline' : 'photo'} size={26} color="onSurfaceVariant" />;
  // expo-image's disk cache would keep a copy that PhotoCache cannot delete.
  return <Image source={{ uri }} accessibilityLabel="" cachePolicy="memory" style={StyleSheet.absoluteFill} />;
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '33.33%', padding: CELL_PADDING },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  thumbnail: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
}));
