import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, type StyleProp, type TextInputProps, type TextStyle, type ViewStyle } from 'react-native';

import { Field, InputBox } from './Field';
import { Text } from './Text';
import { createStyles, useColors } from './theme';
import { spacing, TOUCH_TARGET } from './tokens';

type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  error?: string;
  hint?: string;
  suffix?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<ComponentRef<typeof TextInput>>;
};

export function TextField({
  label,
  error,
  hint,
  suffix,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <InputBox focused={isFocused} invalid={!!error}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          {...(inputProps.onSubmitEditing && { returnKeyType: 'next', submitBehavior: 'submit' })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
        />
        {!!suffix && <Text color="onSurfaceVariant">{suffix}</Text>}
        {trailing}
      </InputBox>
    </Field>
  );
}

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<TextFieldProps, 'value' | 'ref'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A TextField bound to the react-hook-form field `name`. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  error,
  onChangeText,
  onBlur,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={field.value ?? ''}
      error={fieldState.error?.message ?? error}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
}

const useStyles = createStyles((colors) => ({
  // InputBox draws the focus indicator.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET - 2,
    paddingLeft: spacing.md,
    paddingRight: 0,
    fontSize: 16,
    color: colors.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingTop: spacing.md, paddingBottom: spacing.md, textAlignVertical: 'top' },
}));
