import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { createStyles } from './theme';
import { radii, spacing, TOUCH_TARGET } from './tokens';
import { Touchable } from './Touchable';

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="error">
      {message}
    </Text>
  );
}

type FieldProps = { label: string; error?: string; hint?: string; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Lays out a control with its label above, and its error or hint below. */
export function Field({ label, error, hint, style, children }: FieldProps) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {!error && !!hint && (
        <Text variant="caption" color="onSurfaceVariant">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function InputBox({
  focused,
  invalid,
  children,
}: {
  focused?: boolean;
  invalid?: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  return <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>{children}</View>;
}

type ValueBoxProps = { value?: string; placeholder?: string; icon?: IconName; invalid?: boolean };

/** Shows a value that is picked rather than typed. */
export function ValueBox({ value, placeholder, icon = 'expand', invalid }: ValueBoxProps) {
  const styles = useStyles();
  return (
    <InputBox invalid={invalid}>
      <Text
        color={value ? 'onSurface' : 'onSurfaceVariant'}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.8}
        style={styles.value}
      >
        {value || placeholder}
      </Text>
      <Icon name={icon} size={18} />
    </InputBox>
  );
}

type SelectFieldProps = Omit<FieldProps, 'children'> &
  Pick<ValueBoxProps, 'value' | 'placeholder'> & { onPress: () => void };

export function SelectField({ value, placeholder, onPress, ...fieldProps }: SelectFieldProps) {
  return (
    <Field {...fieldProps}>
      <Touchable label={[fieldProps.label, value || placeholder].filter(Boolean).join(': ')} onPress={() => onPress()}>
        <ValueBox value={value} placeholder={placeholder} invalid={!!fieldProps.error} />
      </Touchable>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: spacing.xs },
  box: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  value: { flex: 1, marginLeft: 0, paddingLeft: spacing.md, fontSize: 16 },
}));
