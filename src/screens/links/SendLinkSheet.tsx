import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApiError } from '../../api/errors';
import type { Row } from '../../api/types';
import { getSmsPhone } from '../../domain/clients';
import { appendLink, buildDefaultLinkMessage, MAX_LINK_MESSAGE_LENGTH, type LinkKind } from '../../domain/linkMessages';
import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { countSmsSegments } from '../../domain/smsSegments';
import { translateErrorCode } from '../../i18n';
import { useServices } from '../../services/context';
import { useAccount, useIsOnline, useIsSessionExpired } from '../../state/hooks';
import {
  Banner,
  Bubble,
  Button,
  createStyles,
  haptics,
  radii,
  SegmentedControl,
  Sheet,
  spacing,
  Text,
  TextField,
  useUnsavedInput,
} from '../../ui';
import { useViberShare } from '../messaging/useViberShare';

const MASKED_TOKEN = '•'.repeat(22);

export interface LinkMessage {
  channel: Row<'messages'>['channel'];
  message: string;
}

interface SendLinkSheetProps {
  kind: LinkKind;
  title: string;
  explanation: string;
  client: Row<'clients'>;
  /** Absent until the server has stored the record. */
  url?: string;
  error: ApiError | null;
  /** Sends the SMS, or only activates the link for Viber. Resolves to the link, or to undefined on failure. */
  onSend: (linkMessage: LinkMessage) => Promise<string | undefined>;
  onSent: () => void;
  onClose: () => void;
}

export function SendLinkSheet({ kind, title, explanation, client, url, error, ...handlers }: SendLinkSheetProps) {
  const { t } = useTranslation(['quotes', 'common', 'sync']);
  const styles = useStyles();
  const { businessName } = useAccount();
  const { apiUrl } = useServices().network;
  const isOnline = useIsOnline();
  const isExpired = useIsSessionExpired();
  const shareLink = useViberShare(client.id);
  const smsPhone = getSmsPhone(client);
  const [channel, setChannel] = useState<LinkMessage['channel']>(smsPhone ? 'sms' : 'viber_share');
  const [defaultText] = useState(() => buildDefaultLinkMessage(kind, businessName));
  const [text, setText] = useState(defaultText);
  const [isEditing, setIsEditing] = useState(false);
  const [isSending, setIsSending] = useState(false);
  useUnsavedInput(text !== defaultText);

  const message = text.trim();
  const preview = appendLink(message, url || `${apiUrl}/${kind === 'quote' ? 'q' : 'r'}/${MASKED_TOKEN}`);
  const isSms = channel === 'sms';
  const disabledReason = findDisabledReason();
  const recipient =
    isSms && smsPhone
      ? t('link.smsRecipient', { phone: formatPhoneNumber(smsPhone), count: countSmsSegments(preview) })
      : undefined;

  function findDisabledReason(): string | null {
    // The sheet covers the screen's own banner.
    if (isExpired) return t('sync:banner.sessionExpired');
    if (!isOnline) return t('common:needsConnection');
    return isSms && !smsPhone ? t('link.noMobile') : null;
  }

  async function sendLink(): Promise<void> {
    setIsSending(true);
    try {
      const sentUrl = await handlers.onSend({ channel, message });
      if (!sentUrl) return;
      haptics.success();
      if (!isSms) await shareLink(appendLink(message, sentUrl));
      handlers.onSent();
    } finally {
      setIsSending(false);
    }
  }

  const footer = (
    <>
      {disabledReason && <Banner rounded icon="info" message={disabledReason} />}
      {!disabledReason && error && (
        <Banner
          rounded
          tone="error"
          icon="error"
          message={translateErrorCode(error.code, error.code === 'quote_closed' ? 'quotes' : 'messaging')}
        />
      )}
      <Button
        label={t(isSms ? 'link.sendSms' : 'link.shareToViber')}
        icon={isSms ? 'sms' : 'share'}
        loading={isSending}
        disabled={disabledReason !== null || !message}
        onPress={sendLink}
      />
    </>
  );

  return (
    <Sheet visible title={title} footer={footer} onClose={handlers.onClose}>
      <SegmentedControl
        label={t('link.channel')}
        options={[
          { value: 'sms', label: 'SMS' },
          { value: 'viber_share', label: 'Viber' },
        ]}
        value={channel}
        onChange={setChannel}
      />
      {isEditing ? (
        <TextField
          label={t('link.message')}
          hint={t('link.messageHint')}
          error={message ? undefined : t('link.messageRequired')}
          value={text}
          onChangeText={setText}
          maxLength={MAX_LINK_MESSAGE_LENGTH}
          multiline
          autoFocus
        />
      ) : (
        <View style={styles.preview}>
          <Bubble direction="out" text={preview} meta={recipient} />
          <Button variant="text" icon="edit" label={t('link.editMessage')} onPress={() => setIsEditing(true)} />
        </View>
      )}
      <Text variant="caption" color="onSurfaceVariant">
        {explanation}
      </Text>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  preview: { paddingTop: spacing.sm, borderRadius: radii.card, backgroundColor: colors.background },
}));
