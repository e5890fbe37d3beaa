import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fillTemplate, findPlaceholders } from '../../domain/templates';
import { shiftDate } from '../../domain/wallClock';
import { useAccount } from '../../state/hooks';
import { Bubble, Card, spacing, Text, useFormat, useToday } from '../../ui';
import { getVisitValues } from '../messaging/placeholderValues';
import { SmsCounter } from '../messaging/SmsCounter';

/** Shows the template as an example client with a visit tomorrow would receive it. */
export function TemplatePreview({ body }: { body: string }) {
  const { t } = useTranslation('templates');
  const account = useAccount();
  const format = useFormat();
  const today = useToday();

  const visitStartAt = format.toInstant(shiftDate(today, { days: 1 }), '10:00');
  const text = fillTemplate(body.trim(), {
    name: t('exampleName'),
    business: account.businessName,
    ...getVisitValues(body, visitStartAt, account.timezone),
  });
  const namesVisit = findPlaceholders(body).some((placeholder) => placeholder === 'date' || placeholder === 'time');

  return (
    <Card title={t('preview')}>
      {text === '' ? (
        <Text color="onSurfaceVariant">{t('previewEmpty')}</Text>
      ) : (
        <>
          <View style={styles.bubble}>
            <Bubble direction="out" text={text} />
          </View>
          <SmsCounter text={text} />
        </>
      )}
      {namesVisit && (
        <Text variant="caption" color="onSurfaceVariant">
          {t('placeholderHelp')}
        </Text>
      )}
    </Card>
  );
}

// A bubble brings the side margins of a thread.
const styles = StyleSheet.create({ bubble: { marginHorizontal: -spacing.md } });
