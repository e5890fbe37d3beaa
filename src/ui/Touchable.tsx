import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from './tokens';

type TouchableProps = Omit<PressableProps, 'style'> & {
  label?: string;
  /** Pass false when the control has colours of its own for the disabled state. */
  dimsWhenDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Touchable({ label, style, role = 'button', dimsWhenDisabled = true, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && dimsWhenDisabled && styles.disabled]}
    />
  );
}

/** Returns the hit slop that extends a control of `size` points to the minimum touch target. */
export function getHitSlop(size: number): number {
  return Math.max(0, (TOUCH_TARGET - size) / 2);
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
