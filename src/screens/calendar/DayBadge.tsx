import { View } from 'react-native';

import type { Day } from '../../domain/calendar';
import { createStyles, radii, Text, useFormat } from '../../ui';

interface DayBadgeProps {
  day: Day;
  isToday: boolean;
  isSelected: boolean;
}

export function DayBadge({ day, isToday, isSelected }: DayBadgeProps) {
  const styles = useStyles();
  const format = useFormat();
  const unselectedColor = isToday ? 'accent' : 'onSurface';
  return (
    <View style={styles.badge}>
      <Text variant="caption" color={isToday ? 'accent' : 'onSurfaceVariant'} maxFontSizeMultiplier={1.3}>
        {format.weekday(day.weekday, 'narrow')}
      </Text>
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Text variant="headline" color={isSelected ? 'onPrimary' : unselectedColor} tabular maxFontSizeMultiplier={1.3}>
          {Number(day.date.slice(-2))}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: { alignItems: 'center', gap: 2 },
  circle: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  today: { backgroundColor: colors.accentContainer },
  selected: { backgroundColor: colors.primary },
}));
