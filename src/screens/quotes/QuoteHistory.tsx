import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Quote } from '../../state/quotes';
import { Icon, Row, Text, useFormat, type IconName } from '../../ui';

export function QuoteHistory({ quote }: { quote: Quote }) {
  const { t } = useTranslation('quotes');
  const format = useFormat();
  const decision = quote.status === 'accepted' ? 'accepted' : 'declined';
  const steps = [
    { status: 'sent', instant: quote.sentAt },
    { status: 'viewed', instant: quote.viewedAt },
    { status: decision, instant: quote.decidedAt },
  ] as const satisfies { status: IconName; instant: string | null }[];
  return steps.map(
    ({ status, instant }) =>
      instant && (
        <Row key={status}>
          <Icon name={status} size={18} color="onSurfaceVariant" />
          <Text>{t(`status.${status}`)}</Text>
          <Text color="onSurfaceVariant" align="right" tabular style={styles.time}>
            {format.relativeDayTime(instant)}
          </Text>
        </Row>
      ),
  );
}

const styles = StyleSheet.create({ time: { flex: 1 } });
