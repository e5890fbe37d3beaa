import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';

import { createStyles, radii, TOUCH_TARGET, useFormat } from '../../../ui';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 26;
const ACCESSIBILITY_STEP_SEC = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type WaveformProps = {
  /** Bar heights from 0 to 100. */
  levels: number[];
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
};

/** A slider: a tap or a drag seeks when the finger lifts, unless the list has taken the gesture to scroll. */
export function Waveform({ levels, positionSec, durationSec, onSeek }: WaveformProps) {
  const { t } = useTranslation('thread');
  const styles = useStyles();
  const format = useFormat();
  const [width, setWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number>();
  const playedBarCount = (levels.length * (draggedSec ?? positionSec)) / Math.max(durationSec, 1);

  const clampPosition = (seconds: number) => Math.min(Math.max(seconds, 0), durationSec);
  const getTouchedSec = (event: GestureResponderEvent) =>
    clampPosition((durationSec * event.nativeEvent.locationX) / width);

  function handleRelease(event: GestureResponderEvent) {
    setDraggedSec(undefined);
    onSeek(getTouchedSec(event));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSeek(clampPosition(positionSec + direction * ACCESSIBILITY_STEP_SEC));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('player.position')}
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={Math.floor(positionSec)}
      aria-valuetext={t('player.positionValue', {
        position: format.clock(positionSec),
        duration: format.clock(durationSec),
      })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={(event) => setDraggedSec(getTouchedSec(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => setDraggedSec(undefined)}
      style={styles.waveform}
    >
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < playedBarCount && styles.playedBar,
            { height: MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * level) / 100 },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  waveform: {
    flex: 1,
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // Touches pass through the bars, so that `locationX` is relative to the whole waveform.
  bar: { width: 3, borderRadius: radii.pill, backgroundColor: colors.outline, pointerEvents: 'none' },
  playedBar: { backgroundColor: colors.accent },
}));
