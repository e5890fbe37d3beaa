import { Pressable, Switch as NativeSwitch, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { createStyles, useColors } from './theme';
import { spacing, TOUCH_TARGET } from './tokens';
import { Touchable } from './Touchable';

type CheckboxProps = { checked: boolean; onChange: (checked: boolean) => void; label: string };

export function Checkbox({ checked, onChange, label }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      label={label}
      onPress={() => onChange(!checked)}
      style={styles.checkbox}
    >
      <Icon name={checked ? 'done' : 'checkboxEmpty'} size={28} color={checked ? 'success' : 'outline'} />
    </Touchable>
  );
}

type SwitchProps = { label: string; value: boolean; onValueChange: (value: boolean) => void; disabled?: boolean };

export function Switch({ label, ...props }: SwitchProps) {
  const colors = useColors();
  const thumbColors = { thumbColor: colors.onPrimary, activeThumbColor: colors.onPrimary };
  return (
    <NativeSwitch
      accessible
      accessibilityState={{ checked: props.value }}
      aria-label={label}
      hitSlop={spacing.md}
      trackColor={{ true: colors.primary, false: colors.outline }}
      {...thumbColors}
      {...props}
    />
  );
}

type SwitchRowProps = SwitchProps & {
  description?: string;
  icon?: IconName;
  /** Draws the row as an item of a MenuGroup. */
  inset?: boolean;
};

export function SwitchRow({ label, description, icon, inset, ...switchProps }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.switchRow, inset && styles.inset]}>
      {icon && <Icon name={icon} color="accent" />}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={switchProps.disabled}
        onPress={() => switchProps.onValueChange(!switchProps.value)}
        style={styles.texts}
      >
        <Text style={styles.label}>{label}</Text>
        {!!description && (
          <Text variant="caption" color="onSurfaceVariant">
            {description}
          </Text>
        )}
      </Pressable>
      <Switch label={label} {...switchProps} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  checkbox: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  switchRow: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inset: {
    minHeight: 54,
    paddingVertical: spacing.sm + 2,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  label: { fontSize: 16 },
}));
