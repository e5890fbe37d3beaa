import { ScrollView, StyleSheet, View } from 'react-native';

import { haptics } from './haptics';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useColors } from './theme';
import { getToneColors, radii, spacing, type Tone } from './tokens';
import { getHitSlop, Touchable } from './Touchable';

const CHIP_HEIGHT = 36;

type ChipProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** When defined, the chip is a radio button; otherwise it is an action. */
  selected?: boolean;
  tone?: Tone;
  disabled?: boolean;
  loading?: boolean;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  selected,
  tone = selected ? 'accent' : 'neutral',
  disabled,
  loading,
  accessibilityLabel,
}: ChipProps) {
  const colors = useColors();
  const { foreground, container } = getToneColors(tone);
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      label={accessibilityLabel ?? label}
      disabled={disabled || loading}
      hitSlop={getHitSlop(CHIP_HEIGHT)}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: colors[container] }]}
    >
      {loading ? <Spinner color={foreground} /> : icon && <Icon name={icon} size={16} color={foreground} />}
      <Text variant={tone === 'neutral' ? 'body' : 'bodyStrong'} color={foreground} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
    </Touchable>
  );
}

type ChipGroupProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

function RadioChips<Value>({ label, options, value, onChange, wrap }: ChipGroupProps<Value> & { wrap?: boolean }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, wrap && styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => {
            haptics.select();
            onChange(option.value);
          }}
        />
      ))}
    </View>
  );
}

export function ChipGroup<Value>({ showLabel, ...props }: ChipGroupProps<Value> & { showLabel?: boolean }) {
  return (
    <View style={styles.field}>
      {showLabel && (
        <Text variant="caption" color="onSurfaceVariant">
          {props.label}
        </Text>
      )}
      <RadioChips wrap {...props} />
    </View>
  );
}

/** The filters above a list, in one line that scrolls from edge to edge. */
export function FilterBar<Value>(props: ChipGroupProps<Value>) {
  const colors = useColors();
  return (
    <View style={[styles.filterBar, { borderBottomColor: colors.divider, backgroundColor: colors.surface }]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.filters}
      >
        <RadioChips {...props} />
      </ScrollView>
    </View>
  );
}

export function StatusChip({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }) {
  const colors = useColors();
  const { foreground, container } = getToneColors(tone);
  return (
    <View style={[styles.status, { backgroundColor: colors[container] }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text variant="small" color={foreground} style={styles.statusLabel}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: CHIP_HEIGHT + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  label: { fontSize: 14 },
  field: { gap: 6 },
  group: { flexDirection: 'row', gap: spacing.sm },
  filterBar: { borderBottomWidth: StyleSheet.hairlineWidth },
  filters: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  wrap: { flexWrap: 'wrap' },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 3,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  statusLabel: { fontWeight: '600' },
});
