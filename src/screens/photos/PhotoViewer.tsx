import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../services/context';
import { Button, createStyles, IconButton, spacing, Spinner, Text } from '../../ui';
import { getPhotoKey, usePhotoUri, type PhotoSource } from './usePhotoUri';
import { ZoomableImage } from './ZoomableImage';

interface PhotoViewerProps {
  photos: readonly PhotoSource[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps) {
  const { t } = useTranslation(['requests', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<PhotoSource>>(null);
  const [index, setIndex] = useState(initialIndex);
  const [pageHeight, setPageHeight] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  // Part of the keys below: a remount repeats a failed download.
  const [retryCount, setRetryCount] = useState(0);
  const photo = photos[index];

  function showPhoto(nextIndex: number): void {
    setIsZoomed(false);
    listRef.current?.scrollToIndex({ index: nextIndex });
  }

  return (
    <Modal
      aria-label={t('photo.title')}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's own gesture root. */}
      <GestureHandlerRootView style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.bar}>
          <IconButton icon="close" color="onPrimary" label={t('common:close')} onPress={onClose} />
          <Text role="heading" variant="headline" color="onPrimary" tabular>
            {t('viewer.position', { number: index + 1, total: photos.length })}
          </Text>
          {photo && <ShareButton key={retryCount} photo={photo} />}
        </View>
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          tabIndex={0}
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
          style={styles.pages}
          data={photos}
          keyExtractor={getPhotoKey}
          initialScrollIndex={initialIndex}
          windowSize={3}
          getItemLayout={(_, itemIndex) => ({ index: itemIndex, length: width, offset: width * itemIndex })}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => setIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))}
          renderItem={({ item, index: itemIndex }) => (
            <View style={[styles.page, { width, height: pageHeight }]}>
              <PhotoPage
                key={retryCount}
                photo={item}
                label={t('viewer.photo', { number: itemIndex + 1, total: photos.length })}
                isZoomed={isZoomed && itemIndex === index}
                onZoomChange={setIsZoomed}
                onRetry={() => setRetryCount(retryCount + 1)}
              />
            </View>
          )}
        />
        {photos.length > 1 && (
          <View style={styles.bar}>
            <IconButton
              icon="previous"
              color="onPrimary"
              label={t('viewer.previous')}
              disabled={index === 0}
              onPress={() => showPhoto(index - 1)}
            />
            <IconButton
              icon="next"
              color="onPrimary"
              label={t('viewer.next')}
              disabled={index >= photos.length - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

function ShareButton({ photo }: { photo: PhotoSource }) {
  const { t } = useTranslation();
  const { photoCache } = useServices();
  const { uri } = usePhotoUri(photo, 'full');
  return (
    <IconButton
      icon="share"
      color="onPrimary"
      label={t('share')}
      disabled={!uri}
      onPress={() => uri && photoCache.sharePhoto(uri)}
    />
  );
}

interface PhotoPageProps {
  photo: PhotoSource;
  label: string;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onRetry: () => void;
}

function PhotoPage({ photo, onRetry, ...imageProps }: PhotoPageProps) {
  const { t } = useTranslation(['requests', 'common']);
  const styles = useStyles();
  const { uri, hasFailed } = usePhotoUri(photo, 'full');
  if (uri) return <ZoomableImage uri={uri} {...imageProps} />;
  return (
    <View style={styles.placeholder}>
      {hasFailed ? (
        <>
          <Text color="onPrimary" align="center">
            {t('viewer.loadFailed')}
          </Text>
          <Button variant="surface" icon="retry" label={t('common:retry')} onPress={onRetry} />
        </>
      ) : (
        <Spinner color="onPrimary" />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.mediaBackground },
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: spacing.sm },
  pages: { flex: 1 },
  page: { overflow: 'hidden' },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
}));
