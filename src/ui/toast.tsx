import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';
import { radii, shadows, spacing, TOUCH_TARGET } from './tokens';
import { Touchable } from './Touchable';

type ToastOptions = {
  message: string;
  tone?: 'success' | 'error' | 'neutral';
  action?: { label: string; onPress: () => void };
};

/** Clears the tab bar with its floating action button, a footer and the composer. */
const BOTTOM_OFFSET = 140;

export function showToast(options: ToastOptions): void {
  const needsAttention = options.action || options.tone === 'error';
  Toast.show({ type: 'notice', props: options, visibilityTime: needsAttention ? 6000 : 3000 });
  AccessibilityInfo.announceForAccessibility(options.message);
}

function Notice({ message, tone = 'neutral', action }: ToastOptions) {
  const styles = useStyles();
  return (
    <View role="status" style={[styles.notice, !action && styles.passive]}>
      {tone !== 'neutral' && <Icon name={tone === 'success' ? 'done' : 'error'} size={20} color="onPrimary" />}
      <Text color="onPrimary" maxFontSizeMultiplier={1.3} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Text variant="bodyStrong" color="onPrimaryVariant" align="right" maxFontSizeMultiplier={1.15}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  notice: ({ isVisible, props }) => isVisible && <Notice {...props} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} type="notice" position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />;
}

const useStyles = createStyles((colors) => ({
  notice: {
    maxWidth: '92%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: { flexShrink: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', paddingLeft: spacing.md },
}));
