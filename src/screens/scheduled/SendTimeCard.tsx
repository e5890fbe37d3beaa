import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getQuickPicks } from '../../domain/sendTimes';
import { shiftDate } from '../../domain/wallClock';
import { Card, Chip, DateField, Row, TimeField, useFormat, useNow } from '../../ui';

type SendTimeCardProps = {
  /** An ISO 8601 timestamp in UTC. */
  value: string;
  onChange: (sendAt: string) => void;
};

export function SendTimeCard({ value, onChange }: SendTimeCardProps) {
  const { t } = useTranslation('scheduled');
  const format = useFormat();
  const now = useNow();
  const today = format.toDateValue(now);
  const date = format.toDateValue(value);
  const time = format.time(value);

  return (
    <Card title={t('when')}>
      <Row wrap>
        {getQuickPicks(now, format.timeZone).map(({ name, sendAt }) => (
          <Chip
            key={name}
            label={t(`quickPicks.${name}`)}
            tone={sendAt === Date.parse(value) ? 'accent' : 'neutral'}
            onPress={() => onChange(new Date(sendAt).toISOString())}
          />
        ))}
      </Row>
      <Row gap="md" align="flex-start">
        <DateField
          label={t('fields.date')}
          value={date}
          minimumDate={today}
          maximumDate={shiftDate(today, { years: 1 })}
          onChange={(newDate) => onChange(format.toInstant(newDate, time))}
          style={styles.date}
        />
        <TimeField
          label={t('fields.time')}
          value={time}
          onChange={(newTime) => onChange(format.toInstant(date, newTime))}
          style={styles.time}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ date: { flex: 5 }, time: { flex: 3 } });
