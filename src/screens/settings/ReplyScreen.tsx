import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, SwitchRow, Text } from '../../ui';
import { AccountFormScreen } from './form/AccountFormScreen';
import { ReplyField } from './form/ReplyField';
import { useAccountFormContext } from './form/useAccountForm';

/** Clients read it, so it is Greek in either app language. */
const SUGGESTED_MISSED_CALL_REPLY = 'Είμαστε σε εργασία αυτή τη στιγμή. Θα σας καλέσουμε σε λίγο.';

export function ReplyScreen() {
  const { t } = useTranslation('settings');
  return (
    <AccountFormScreen title={t('reply.title')} fields={['outOfHoursReply', 'missedCallReply']}>
      <Card>
        <Text color="onSurfaceVariant">{t('reply.help')}</Text>
        <ReplyField name="outOfHoursReply" label={t('reply.text')} />
      </Card>
      <MissedCallReplyCard />
    </AccountFormScreen>
  );
}

function MissedCallReplyCard() {
  const { t } = useTranslation('settings');
  const { control, formState } = useAccountFormContext();
  const { field } = useController({ control, name: 'missedCallReply' });
  const initialReply = formState.defaultValues?.missedCallReply ?? SUGGESTED_MISSED_CALL_REPLY;
  return (
    <Card>
      <SwitchRow
        label={t('reply.separate')}
        description={t('reply.separateHelp')}
        value={field.value !== null}
        onValueChange={(isOn) => field.onChange(isOn ? initialReply : null)}
      />
      {field.value !== null && <ReplyField name="missedCallReply" label={t('reply.missedText')} />}
    </Card>
  );
}
