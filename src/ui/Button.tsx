import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useColors } from './theme';
import { getToneColors, radii, shadows, spacing, TOUCH_TARGET, type ColorName, type Tone } from './tokens';
import { getHitSlop, Touchable } from './Touchable';

type ControlColors = { foreground: ColorName; container?: ColorName };

const COMPACT_HEIGHT = 36;

const BUTTON_COLORS = {
  primary: { foreground: 'onPrimary', container: 'primary' },
  tonal: getToneColors('accent'),
  text: { foreground: 'accent' },
  surface: { foreground: 'accent', container: 'surface' },
  destructive: getToneColors('error'),
} satisfies Record<string, ControlColors>;

const DISABLED_COLORS = { foreground: 'onSurfaceVariant', container: 'divider' } as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_COLORS;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** Shares the width of a row with its siblings. */
  grow?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading,
  disabled,
  compact,
  grow,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const colors = useColors();
  const isGrey = disabled && variant !== 'text';
  const { foreground, container }: ControlColors = isGrey ? DISABLED_COLORS : BUTTON_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      dimsWhenDisabled={!isGrey && !loading}
      hitSlop={compact ? getHitSlop(COMPACT_HEIGHT) : undefined}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        container && { backgroundColor: colors[container] },
        style,
      ]}
    >
      {loading ? (
        <Spinner color={foreground} />
      ) : (
        icon && <Icon name={icon} size={compact ? 16 : 20} color={foreground} />
      )}
      <Text variant="bodyStrong" color={foreground} align="center" style={compact ? styles.compactLabel : styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'primary' | 'tonal';
  tone?: Tone;
  color?: ColorName;
  size?: number;
  disabled?: boolean;
  loading?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = 'accent',
  color,
  size = 44,
  disabled,
  loading,
  style,
}: IconButtonProps) {
  const colors = useColors();
  const isGrey = disabled && variant === 'primary';
  const enabledColors = variant === 'primary' ? BUTTON_COLORS.primary : getToneColors(tone);
  const { foreground, container } = isGrey ? DISABLED_COLORS : enabledColors;
  return (
    <Touchable
      label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      dimsWhenDisabled={!isGrey && !loading}
      hitSlop={getHitSlop(size)}
      onPress={() => onPress()}
      style={[
        styles.circle,
        { width: size, height: size },
        variant !== 'plain' && { backgroundColor: colors[container] },
        style,
      ]}
    >
      {loading ? (
        <Spinner color={color ?? foreground} />
      ) : (
        <Icon name={icon} size={Math.round(size * 0.52)} color={color ?? foreground} />
      )}
    </Touchable>
  );
}

export function Fab({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.circle, styles.fab, { backgroundColor: colors.fab }]}
    >
      <Icon name={icon} size={26} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { minHeight: COMPACT_HEIGHT, gap: spacing.xs, paddingHorizontal: spacing.md, borderRadius: radii.pill },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1, fontSize: 16 },
  compactLabel: { flexShrink: 1, fontSize: 14 },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  fab: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: 56,
    height: 56,
    boxShadow: shadows.floating,
  },
});
