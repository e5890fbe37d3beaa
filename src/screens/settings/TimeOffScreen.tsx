import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { shiftDate } from '../../domain/wallClock';
import { Card, DateField, SwitchRow, useToday } from '../../ui';
import { AccountFormScreen } from './form/AccountFormScreen';
import { ReplyField } from './form/ReplyField';
import { useAccountFormContext } from './form/useAccountForm';

export function TimeOffScreen() {
  const { t } = useTranslation('settings');
  return (
    <AccountFormScreen title={t('timeOff.title')} fields={['timeOffUntil', 'timeOffReply']}>
      <TimeOffFields />
    </AccountFormScreen>
  );
}

function TimeOffFields() {
  const { t } = useTranslation('settings');
  const today = useToday();
  const { control, resetField } = useAccountFormContext();
  const { field, fieldState } = useController({ control, name: 'timeOffUntil' });

  function toggleTimeOff(isOn: boolean): void {
    field.onChange(isOn ? shiftDate(today, { weeks: 1 }) : null);
    // A hidden field must not block saving with an error that cannot be seen.
    if (!isOn) resetField('timeOffReply');
  }

  return (
    <>
      <Card>
        <SwitchRow
          icon="timeOff"
          label={t('timeOff.toggle')}
          description={t('timeOff.help')}
          value={field.value !== null}
          onValueChange={toggleTimeOff}
        />
        {field.value !== null && (
          <DateField
            label={t('timeOff.lastDay')}
            value={field.value}
            minimumDate={today}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      </Card>
      {field.value !== null && (
        <Card>
          <ReplyField name="timeOffReply" label={t('timeOff.reply')} hint={t('timeOff.replyHint')} />
        </Card>
      )}
    </>
  );
}
