import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { Card, Column, EmptyState, IconTile, Row, spacing, Text, useFormat } from '../../ui';
import { CallChart } from './CallChart';
import { ChangeChip } from './ChangeChip';

const COUNT_TILES = [
  { name: 'missedCallCount', icon: 'callMissed', tone: 'error' },
  { name: 'callbackCount', icon: 'callBack', tone: 'success' },
  { name: 'newClientCount', icon: 'addPerson', tone: 'accent' },
  { name: 'appointmentCount', icon: 'appointment', tone: 'warning' },
  { name: 'sentQuoteCount', icon: 'quote', tone: 'accent' },
  { name: 'acceptedQuoteCount', icon: 'accepted', tone: 'success' },
] as const;

export function WeeklyFigures({ report: { days, totals, previousTotals } }: { report: Schemas['WeeklyReport'] }) {
  const { t } = useTranslation('reports');
  const format = useFormat();

  if (Object.values(totals).every((total) => total === 0)) {
    return <EmptyState icon="chart" title={t('empty.title')} message={t('empty.message')} />;
  }

  const previousCents = previousTotals.acceptedGrossCents;
  const valueChangePercent =
    previousCents > 0 ? Math.round((100 * totals.acceptedGrossCents) / previousCents - 100) : 0;
  return (
    <>
      <Card>
        <Column gap="xs">
          <Text variant="caption" color="onSurfaceVariant">
            {t('acceptedValue')}
          </Text>
          <Row wrap justify="space-between">
            <Text variant="display" tabular maxFontSizeMultiplier={1}>
              {format.money(totals.acceptedGrossCents)}
            </Text>
            <ChangeChip change={valueChangePercent} unit="%" />
          </Row>
          <Text color="onSurfaceVariant">{t('previousValue', { amount: format.money(previousCents) })}</Text>
        </Column>
      </Card>
      <Card
        title={t('calls', { count: totals.callCount })}
        trailing={<ChangeChip change={totals.callCount - previousTotals.callCount} />}
      >
        <CallChart days={days} />
      </Card>
      <Row wrap gap="md" align="stretch">
        {COUNT_TILES.map(({ name, icon, tone }) => (
          <Card key={name} style={styles.tile}>
            <Row wrap gap="xs">
              <Row style={styles.count}>
                <IconTile icon={icon} tone={tone} />
                <View accessible role="img" aria-label={`${t(`totals.${name}`)}: ${totals[name]}`}>
                  <Text variant="title" tabular>
                    {totals[name]}
                  </Text>
                </View>
              </Row>
              <ChangeChip change={totals[name] - previousTotals[name]} isLowerBetter={name === 'missedCallCount'} />
            </Row>
            <Text aria-hidden variant="caption" color="onSurfaceVariant">
              {t(`totals.${name}`)}
            </Text>
          </Card>
        ))}
      </Row>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('comparisonHelp')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: spacing.sm, padding: spacing.md },
  count: { flexGrow: 1 },
});
