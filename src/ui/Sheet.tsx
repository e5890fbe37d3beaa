import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { createStyles } from './theme';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useHardwareBack } from './useHardwareBack';
import { usePortalContent } from './usePortalContent';

const MAX_HEIGHT_RATIO = 0.85;

type SheetProps = {
  visible: boolean;
  onClose: () => void;
  title: string;
  footer?: ReactNode;
  /** When false, the sheet takes its maximum height and the children do their own scrolling. */
  scroll?: boolean;
  padded?: boolean;
  children?: ReactNode;
};

export function Sheet({ visible, ...props }: SheetProps) {
  return visible ? <OpenSheet {...props} /> : null;
}

/** Sheets are drawn above the navigator, so one is hidden while another screen, such as a call, covers its own. */
function OpenSheet(props: Omit<SheetProps, 'visible'>) {
  return useIsFocused() ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({
  onClose,
  title,
  footer,
  scroll = true,
  padded = scroll,
  children,
}: Omit<SheetProps, 'visible'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  // The modal also reports the dismissal that follows unmounting, when the caller may have opened another sheet.
  function handleDismiss(): void {
    if (modalRef.current) onClose();
  }

  useHardwareBack(onClose);

  const content = usePortalContent(
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[
        scroll ? { maxHeight } : { height: maxHeight },
        { paddingBottom: Math.max(insets.bottom, keyboardHeight) },
      ]}
    >
      <View style={styles.header}>
        <Text role="heading" variant="heading" numberOfLines={2} style={styles.fill}>
          {title}
        </Text>
        <IconButton icon="close" label={t('close')} tone="neutral" onPress={onClose} />
      </View>
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={padded && styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </View>,
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enableContentPanningGesture={false}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetView>{content}</BottomSheetView>
    </BottomSheetModal>
  );
}

function Backdrop({ style, ...props }: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grabber} />
    </View>
  );
}

type SheetTile = { icon: IconName; label: string; onPress: () => void; disabled?: boolean };

export function SheetTiles({ tiles }: { tiles: SheetTile[] }) {
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {tiles.map(({ icon, label, onPress, disabled }) => (
        <Touchable key={label} label={label} disabled={disabled} onPress={() => onPress()} style={styles.tile}>
          <Icon name={icon} size={26} color="accent" />
          <Text variant="bodyStrong" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: { height: spacing.xl, alignItems: 'center', justifyContent: 'center' },
  grabber: { width: 36, height: 4, borderRadius: radii.pill, backgroundColor: colors.outline },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  fill: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
}));
