import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { useColors } from './theme';
import { getToneColors, radii, spacing, type Tone } from './tokens';
import { Touchable } from './Touchable';

type BannerProps = {
  tone?: Tone;
  icon?: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
  rounded?: boolean;
};

export function Banner({ tone = 'warning', icon, message, action, rounded }: BannerProps) {
  const colors = useColors();
  const { foreground, container } = getToneColors(tone);
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, rounded && styles.rounded, { backgroundColor: colors[container] }]}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <Text color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable hitSlop={spacing.lg} onPress={() => action.onPress()} style={styles.action}>
          <Text variant="bodyStrong" color={foreground} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm + 2,
    paddingHorizontal: spacing.lg,
  },
  rounded: { paddingHorizontal: spacing.md, borderRadius: radii.control },
  message: { flex: 1, fontSize: 14, lineHeight: 19 },
  action: { maxWidth: '40%' },
  actionLabel: { fontSize: 14, textDecorationLine: 'underline' },
});
