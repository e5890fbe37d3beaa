import { View } from 'react-native';

import type { Day } from '../../domain/calendar';
import { createStyles, haptics, radii, spacing, Text, TOUCH_TARGET, Touchable, useFormat } from '../../ui';

/** Extends the touch target over the weekday's abbreviation. */
const HIT_SLOP = { top: 20, bottom: spacing.sm, left: spacing.xs, right: spacing.xs };

interface DayBadgeProps {
  day: Day;
  isToday: boolean;
  isSelected: boolean;
  label: string;
  role: 'tab' | 'button';
  onPress: () => void;
}

export function DayBadge({ day, isToday, isSelected, label, role, onPress }: DayBadgeProps) {
  const styles = useStyles();
  const format = useFormat();
  const unselectedColor = isToday ? 'accent' : 'onSurface';
  return (
    <View style={styles.badge}>
      <Text aria-hidden variant="caption" color={isToday ? 'accent' : 'onSurfaceVariant'} maxFontSizeMultiplier={1.3}>
        {format.weekday(day.weekday, 'narrow')}
      </Text>
      <Touchable
        role={role}
        aria-selected={role === 'tab' ? isSelected : undefined}
        label={label}
        hitSlop={HIT_SLOP}
        onPress={() => {
          haptics.select();
          onPress();
        }}
        style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}
      >
        <Text variant="headline" color={isSelected ? 'onPrimary' : unselectedColor} tabular maxFontSizeMultiplier={1.3}>
          {Number(day.date.slice(-2))}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: { minWidth: TOUCH_TARGET, alignItems: 'center', gap: 2 },
  circle: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  today: { backgroundColor: colors.accentContainer },
  selected: { backgroundColor: colors.primary },
}));
