import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { TOUCH_TARGET, useColors, useFormat } from '../../../ui';

const BAR_WIDTH = 3;
const BAR_SPACING = 5;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 26;
const BAR_STROKE = { strokeWidth: BAR_WIDTH, strokeLinecap: 'round' } as const;
const ACCESSIBILITY_STEP_SEC = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type WaveformProps = {
  /** Bar heights from 0 to 100. */
  levels: number[];
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
};

/** Returns the SVG path of one bar: a vertical line, to which its round caps add `BAR_WIDTH`. */
function buildBarPath(level: number, index: number): string {
  const length = MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * level) / 100 - BAR_WIDTH;
  return `M${(index + 0.5) * BAR_SPACING} ${(MAX_BAR_HEIGHT - length) / 2}v${length}`;
}

/** A slider: a tap or a drag seeks when the finger lifts, unless the list has taken the gesture to scroll. */
export function Waveform({ levels, positionSec, durationSec, onSeek }: WaveformProps) {
  const { t } = useTranslation('thread');
  const colors = useColors();
  const format = useFormat();
  const width = useRef(1);
  const [draggedSec, setDraggedSec] = useState<number>();
  const bars = levels.map(buildBarPath);
  const playedBarCount = Math.ceil((bars.length * (draggedSec ?? positionSec)) / Math.max(durationSec, 1));

  const clampPosition = (seconds: number) => Math.min(Math.max(seconds, 0), durationSec);
  const getTouchedSec = (event: GestureResponderEvent) =>
    clampPosition((durationSec * event.nativeEvent.locationX) / width.current);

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
      onLayout={(event) => (width.current = event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={(event) => setDraggedSec(getTouchedSec(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => setDraggedSec(undefined)}
      style={styles.waveform}
    >
      <Svg
        width="100%"
        height={MAX_BAR_HEIGHT}
        viewBox={`0 0 ${bars.length * BAR_SPACING} ${MAX_BAR_HEIGHT}`}
        preserveAspectRatio="none"
        // Touches pass through the bars, so that `locationX` is relative to the whole waveform.
        pointerEvents="none"
      >
        {playedBarCount > 0 && (
          <Path {...BAR_STROKE} d={bars.slice(0, playedBarCount).join('')} stroke={colors.accent} />
        )}
        <Path {...BAR_STROKE} d={bars.slice(playedBarCount).join('')} stroke={colors.outline} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ waveform: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center' } });
