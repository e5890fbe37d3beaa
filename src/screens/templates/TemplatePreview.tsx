import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fillTemplate, findPlaceholders } from '../../domain/templates';
import { useAccount } from '../../state/hooks';
import { Bubble, Card, spacing, Text, useFormat, useNow } from '../../ui';
import { getVisitValues } from '../messaging/placeholderValues';
import { SmsCounter } from '../messaging/SmsCounter';

/** Shows the template as an example client with a visit tomorrow would receive it. */
export function TemplatePreview({ body }: { body: string }) {
  const { t } = useTranslation('templates');
  const account = useAccount();
  const format = useFormat();
  const now = useNow();

  const visitStartAt = set(addDays(format.toZoned(now), 1), { hours: 10, minutes: 0 });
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
