import { StyleSheet } from 'react-native';

import type { IconName } from './icons';
import { MenuItem } from './Menu';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { spacing } from './tokens';

export type ActionOption<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
};
export type ActionSheetOptions<Value> = { title: string; message?: string; options: readonly ActionOption<Value>[] };

type ActionSheetProps<Value> = ActionSheetOptions<Value> & { onResult: (value: Value | undefined) => void };

export function ActionSheet<Value>({ title, message, options, onResult }: ActionSheetProps<Value>) {
  return (
    <Sheet visible padded={false} title={title} onClose={() => onResult(undefined)}>
      {!!message && (
        <Text color="onSurfaceVariant" style={styles.message}>
          {message}
        </Text>
      )}
      {options.map(({ value, ...option }, index) => (
        <MenuItem key={index} {...option} trailing={null} onPress={() => onResult(value)} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
