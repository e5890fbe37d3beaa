import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from './Button';
import { Column } from './layout';
import { Text } from './Text';
import { createStyles } from './theme';
import { radii, shadows, spacing, TRANSITION_DURATION_MS } from './tokens';

const fadeIn = FadeIn.duration(TRANSITION_DURATION_MS);

export type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

type ConfirmDialogProps = ConfirmOptions & { onResult: (isConfirmed: boolean) => void };

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onResult,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onResult(false)}
    >
      <Animated.View entering={fadeIn} style={styles.scrim}>
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <ScrollView style={styles.scrollView} contentContainerStyle={styles.texts} tabIndex={0}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {!!message && <Text color="onSurfaceVariant">{message}</Text>}
          </ScrollView>
          <Column gap="xs">
            <Button
              label={confirmLabel}
              variant={destructive ? 'destructive' : 'primary'}
              onPress={() => onResult(true)}
            />
            <Button label={cancelLabel ?? t('cancel')} variant="text" onPress={() => onResult(false)} />
          </Column>
        </View>
      </Animated.View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    padding: spacing.lg + spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  // Leaves room for the accent of a Greek capital, which overhangs to the left.
  scrollView: { marginLeft: -spacing.xs },
  texts: { gap: spacing.sm, paddingLeft: spacing.xs, paddingBottom: spacing.lg },
}));
