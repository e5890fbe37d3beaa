import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Row as StoredRow } from '../../api/types';
import { useIsOnline, useRefresh } from '../../state/hooks';
import { isQuoteOpen, type Quote } from '../../state/quotes';
import { Button, Card, Column, Divider, Row, Screen, spacing, Text, useFormat } from '../../ui';
import { getClientDisplayName } from '../clients/getClientDisplayName';
import { BookAppointmentButton } from './BookAppointmentButton';
import { QuoteHistory } from './QuoteHistory';
import { QuoteLineRow } from './QuoteLineRow';
import { QuoteStatusChip, useQuoteDateLabel } from './quoteStatus';
import { QuoteTotals } from './QuoteTotals';
import { useRecordDecision } from './useRecordDecision';

interface QuoteDetailsProps {
  quote: Quote;
  client: StoredRow<'clients'>;
  onSend: () => void;
}

export function QuoteDetails({ quote, client, onSend }: QuoteDetailsProps) {
  const { t } = useTranslation('quotes');
  const format = useFormat();
  const dateLabel = useQuoteDateLabel(quote);
  const { isRefreshing, refresh } = useRefresh();
  return (
    <Screen
      scroll
      title={quote.number}
      subtitle={getClientDisplayName(client)}
      actions={[
        { icon: 'message', label: t('openThread'), onPress: () => router.dismissTo(`/thread/${client.id}`) },
        { icon: 'edit', label: t('revise'), onPress: () => router.replace(getRevisionPath(quote)) },
      ]}
      refreshing={isRefreshing}
      onRefresh={refresh}
      footer={<QuoteActions quote={quote} onSend={onSend} />}
    >
      <Card>
        <View>
          <Row justify="space-between">
            <Text color="onSurfaceVariant" style={styles.date}>
              {dateLabel}
            </Text>
            <QuoteStatusChip quote={quote} />
          </Row>
          <Text variant="display" tabular numberOfLines={1} adjustsFontSizeToFit>
            {format.money(quote.grossTotalCents)}
          </Text>
        </View>
        <Divider />
        <QuoteHistory quote={quote} />
      </Card>
      <Card title={t('lines')} style={styles.linesCard}>
        <View style={styles.lines}>
          {quote.lines.map((line, index) => (
            <QuoteLineRow key={index} line={line} />
          ))}
        </View>
        <QuoteTotals lines={quote.lines} isItemized />
      </Card>
      {!!quote.notes && (
        <Card>
          <Column gap="xs">
            <Text variant="caption" color="onSurfaceVariant">
              {t('notes')}
            </Text>
            <Text>{quote.notes}</Text>
          </Column>
        </Card>
      )}
    </Screen>
  );
}

function getRevisionPath(quote: Quote): `/quote/new?revisionOfId=${string}` {
  return `/quote/new?revisionOfId=${quote.id}`;
}

function QuoteActions({ quote, onSend }: Omit<QuoteDetailsProps, 'client'>) {
  const { t } = useTranslation(['quotes', 'common']);
  const isOnline = useIsOnline();
  const { recordDecision, isRunning } = useRecordDecision(quote.id);
  const reviseButton = <Button grow label={t('newVersion')} onPress={() => router.replace(getRevisionPath(quote))} />;

  if (quote.status === 'accepted') return <BookAppointmentButton quote={quote} />;
  if (quote.status === 'declined' || quote.isSuperseded) return reviseButton;
  return (
    <>
      {!isOnline && (
        <Text variant="caption" color="warning">
          {t('common:needsConnection')}
        </Text>
      )}
      <Row gap="md">
        <Button
          grow
          variant="tonal"
          label={t('decision.record')}
          disabled={!isOnline}
          loading={isRunning}
          onPress={recordDecision}
        />
        {isQuoteOpen(quote) ? (
          <Button grow label={t('send.again')} disabled={!isOnline} onPress={onSend} />
        ) : (
          reviseButton
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  date: { flexShrink: 1 },
  linesCard: { gap: 0 },
  lines: { marginBottom: spacing.md },
});
