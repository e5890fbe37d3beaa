import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import type { Schemas } from '../../api/types';
import { Row, spacing, Text, useColors, useFormat } from '../../ui';

const BAR_WIDTH = 16;
const BAR_HEIGHT = 128;

export function CallChart({ days }: { days: Schemas['WeeklyReport']['days'] }) {
  const { t } = useTranslation('reports');
  const colors = useColors();
  const format = useFormat();
  const heightPerCall = BAR_HEIGHT / Math.max(1, ...days.map((day) => day.callCount));

  function renderBar(height: number, fill: string) {
    return (
      height > 0 && <Rect y={BAR_HEIGHT - height} width={BAR_WIDTH} height={height} rx={BAR_WIDTH / 2} fill={fill} />
    );
  }

  return (
    <>
      <View role="group" aria-label={t('chart')} style={styles.chart}>
        {days.map(({ date, callCount, missedCallCount }, weekday) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${format.weekday(weekday)}: ${t('calls', { count: callCount })}, ${t('missedCalls', { count: missedCallCount })}`}
            style={styles.day}
          >
            <Text variant="caption" color="onSurfaceVariant" tabular>
              {callCount}
            </Text>
            <Svg width={BAR_WIDTH} height={BAR_HEIGHT}>
              {renderBar(BAR_HEIGHT, colors.divider)}
              {missedCallCount > 0 && renderBar(callCount * heightPerCall, colors.error)}
              {renderBar((callCount - missedCallCount) * heightPerCall, colors.accent)}
            </Svg>
            <Text variant="caption" color="onSurfaceVariant">
              {format.weekday(weekday, 'narrow')}
            </Text>
          </View>
        ))}
      </View>
      <Row wrap gap="lg" justify="center">
        <LegendItem color="accent" label={t('otherCalls')} />
        <LegendItem color="error" label={t('totals.missedCallCount')} />
      </Row>
    </>
  );
}

function LegendItem({ color, label }: { color: 'accent' | 'error'; label: string }) {
  const colors = useColors();
  return (
    <Row gap="xs">
      <Svg width={10} height={10}>
        <Circle cx={5} cy={5} r={5} fill={colors[color]} />
      </Svg>
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
