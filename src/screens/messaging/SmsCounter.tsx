import { useTranslation } from 'react-i18next';

import { countSmsSegments, MAX_SMS_LENGTH } from '../../domain/smsSegments';
import { Text } from '../../ui';

export function SmsCounter({ text }: { text: string }) {
  const { t } = useTranslation('messaging');
  const remaining = MAX_SMS_LENGTH - text.length;
  return (
    <Text variant="small" color={remaining < 0 ? 'error' : 'onSurfaceVariant'} align="right" tabular>
      {remaining < 0
        ? t('counter.excess', { count: -remaining, max: MAX_SMS_LENGTH })
        : t('counter.remaining', { remaining, max: MAX_SMS_LENGTH, segmentCount: countSmsSegments(text) })}
    </Text>
  );
}
