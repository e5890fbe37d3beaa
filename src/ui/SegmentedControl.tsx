import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { haptics } from './haptics';
import { Text } from './Text';
import { createStyles } from './theme';
import { radii, shadows, spacing, TRANSITION_DURATION_MS } from './tokens';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const segmentPercent = 100 / options.length;
  const thumbPosition = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * segmentPercent}%` as const, { duration: TRANSITION_DURATION_MS }),
  }));
  return (
    <View style={styles.track}>
      <View role="tablist" aria-label={label} style={styles.segments}>
        <Animated.View style={[styles.thumb, { width: `${segmentPercent}%` }, thumbPosition]} />
        {options.map((option, index) => (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={index === selectedIndex}
            hitSlop={{ top: 6, bottom: 6 }}
            onPress={() => {
              haptics.select();
              onChange(option.value);
            }}
            style={styles.segment}
          >
            <Text
              variant={index === selectedIndex ? 'bodyStrong' : 'body'}
              color={index === selectedIndex ? 'onSurface' : 'onSurfaceVariant'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {option.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { padding: 3, borderRadius: radii.control + 3, backgroundColor: colors.divider },
  segments: { flexDirection: 'row' },
  segment: { flex: 1, minHeight: 36, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xs },
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.control,
    backgroundColor: colors.thumb,
    boxShadow: shadows.card,
  },
}));
