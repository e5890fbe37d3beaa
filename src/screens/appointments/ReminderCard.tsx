import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildReminderText } from '../../domain/appointmentMessages';
import {
  DAY_OFFSET_MIN,
  getAvailableOffsets,
  getReminderTime,
  HOUR_OFFSET_MIN,
  type ReminderOffset,
} from '../../domain/appointments';
import { useAccount } from '../../state/hooks';
import { Card, ChipGroup, createStyles, radii, spacing, SwitchRow, Text, useFormat, useNow } from '../../ui';
import type { ReminderPlan } from './reminderPlan';
import { ReminderRefusalBanner } from './ReminderRefusalBanner';

interface ReminderCardProps {
  plan: ReminderPlan;
  clientId: string;
  startAt: string;
  onChange: (offsetMin: ReminderOffset | null) => void;
}

function ReminderPreview({ startAt, offsetMin }: { startAt: string; offsetMin: ReminderOffset }) {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const account = useAccount();
  const format = useFormat();
  const sendTime = getReminderTime(startAt, offsetMin, account.timezone);
  return (
    <View style={styles.preview}>
      <Text>{buildReminderText(account, startAt)}</Text>
      <Text variant="small" color="onSurfaceVariant" align="right">
        {t('reminder.preview', { time: format.relativeDayTime(sendTime, { inline: true }) })}
      </Text>
    </View>
  );
}

export function ReminderCard({
  plan: { reminderOffsetMin, reminderRefusal },
  clientId,
  startAt,
  onChange,
}: ReminderCardProps) {
  const { t } = useTranslation('calendar');
  const { timeZone } = useFormat();
  const [longestOffset = HOUR_OFFSET_MIN] = getAvailableOffsets(startAt, timeZone, useNow());
  return (
    <Card>
      <SwitchRow
        icon="reminder"
        label={t('reminder.label')}
        value={reminderOffsetMin !== null}
        onValueChange={(isOn) => onChange(isOn ? longestOffset : null)}
      />
      {reminderOffsetMin !== null && (
        <>
          <ChipGroup<ReminderOffset>
            label={t('reminder.offset')}
            options={[
              { value: HOUR_OFFSET_MIN, label: t('reminder.hour') },
              { value: DAY_OFFSET_MIN, label: t('reminder.day') },
            ]}
            value={reminderOffsetMin}
            onChange={onChange}
          />
          {reminderRefusal ? (
            <ReminderRefusalBanner
              refusal={reminderRefusal}
              clientId={clientId}
              startAt={startAt}
              onChooseHour={() => onChange(HOUR_OFFSET_MIN)}
            />
          ) : (
            <ReminderPreview startAt={startAt} offsetMin={reminderOffsetMin} />
          )}
        </>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  preview: {
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.bubble,
    borderBottomRightRadius: 5,
  },
}));
