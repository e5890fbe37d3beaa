import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 56;
const ENTRY_DISTANCE = 96;

interface SwipeableProps {
  /** Receives 1 for a swipe towards the next page and -1 for the previous one. */
  onSwipe: (direction: number) => void;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Moves its content with a horizontal drag, and leaves vertical drags to a scroll view. */
export function Swipeable({ onSwipe, testID, style, children }: SwipeableProps) {
  const offset = useSharedValue(0);
  const gesture = usePanGesture({
    testID,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      offset.set(translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      const direction = canceled || Math.abs(translationX) < SWIPE_DISTANCE ? 0 : -Math.sign(translationX);
      if (direction === 0) {
        offset.set(withTiming(0));
      } else {
        scheduleOnRN(onSwipe, direction);
        offset.set(withSequence(withTiming(direction * ENTRY_DISTANCE, { duration: 0 }), withTiming(0)));
      }
    },
  });
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
