import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { QuoteLine } from '../../state/quotes';
import { Chip, Column, FormTextField, Row, useFormat } from '../../ui';
import { formatDecimalField, parseDecimalField, type DecimalRule, type LineFormValues } from './quoteForms';

interface DecimalFieldProps {
  control: Control<LineFormValues, unknown, QuoteLine>;
  name: 'quantityMilli' | 'unitPriceCents';
  rule: DecimalRule;
  label: string;
  suffix?: string;
  autoFocus?: boolean;
  returnKeyType?: 'done';
  onSubmitEditing: () => void;
}

/** When validation finds the input ambiguous, offers both readings under the error. */
export function DecimalField({ rule, ...fieldProps }: DecimalFieldProps) {
  const format = useFormat();
  const { field, fieldState } = useController({ control: fieldProps.control, name: fieldProps.name });
  const result = parseDecimalField(field.value, rule, format);
  return (
    <Column gap="sm" style={styles.field}>
      <FormTextField keyboardType="decimal-pad" selectTextOnFocus maxLength={20} {...fieldProps} />
      {fieldState.invalid && result.kind === 'ambiguous' && (
        <Row wrap>
          {[result.groupedValue, result.fractionalValue].map((value) => (
            <Chip
              key={value}
              tone="accent"
              label={rule.formatValue(value, format)}
              onPress={() => field.onChange(formatDecimalField(value, rule, format))}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
