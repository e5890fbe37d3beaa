import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildAutomaticReply } from '../../../domain/automaticReply';
import { countSmsSegments } from '../../../domain/smsSegments';
import { Bubble, Column, createStyles, FormTextField, radii, spacing, Text } from '../../../ui';
import { useAccountFormContext } from './useAccountForm';

type ReplyFieldProps = { name: 'outOfHoursReply' | 'missedCallReply' | 'timeOffReply'; label: string; hint?: string };

/** A reply's text field, with a preview of the SMS. */
export function ReplyField({ name, label, hint }: ReplyFieldProps) {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { control } = useAccountFormContext();
  const [reply, businessName, timeOffUntil] = useWatch({ control, name: [name, 'businessName', 'timeOffUntil'] });
  const sms = buildAutomaticReply(reply ?? '', businessName.trim(), name === 'timeOffReply' ? timeOffUntil : null);
  return (
    <>
      <FormTextField multiline control={control} name={name} label={label} hint={hint} />
      <Column gap="xs" style={styles.preview}>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('reply.preview')}
        </Text>
        <Bubble
          direction="in"
          text={sms}
          meta={t('reply.size', { length: sms.length, segmentCount: countSmsSegments(sms) })}
        />
      </Column>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  preview: { paddingVertical: spacing.sm, borderRadius: radii.control, backgroundColor: colors.background },
}));
