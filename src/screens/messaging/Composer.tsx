import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Row as StoredRow } from '../../api/types';
import { getSmsPhone } from '../../domain/clients';
import { MAX_SMS_LENGTH } from '../../domain/smsSegments';
import { findPlaceholders } from '../../domain/templates';
import { useAccount, useIsOnline, useRow } from '../../state/hooks';
import { Banner, Chip, createStyles, haptics, IconButton, Row, spacing, Text } from '../../ui';
import { AttachMenu } from './AttachMenu';
import { GapNotice } from './GapNotice';
import { MessageInput } from './MessageInput';
import { NoMobileButton } from './NoMobileButton';
import { fillForClient } from './placeholderValues';
import { SmsCounter } from './SmsCounter';
import { TemplateSheet } from './TemplateSheet';
import { useDraft } from './useDraft';
import { useReplySuggestion, type ReplySuggestion } from './useReplySuggestion';
import { useSendMessage, type Channel } from './useSendMessage';

export function Composer({ clientId }: { clientId: string }) {
  const { t } = useTranslation('messaging');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const client = useRow('clients', clientId);
  if (!client) return null;

  return (
    <View style={[styles.composer, { paddingBottom: spacing.sm + (isKeyboardVisible ? 0 : insets.bottom) }]}>
      {client.isHiddenNumber ? (
        <Text variant="caption" color="onSurfaceVariant" align="center" style={styles.hiddenNumber}>
          {t('composer.hiddenNumber')}
        </Text>
      ) : (
        <DraftEditor key={client.id} client={client} />
      )}
    </View>
  );
}

function DraftEditor({ client }: { client: StoredRow<'clients'> }) {
  const { t } = useTranslation(['messaging', 'common']);
  const styles = useStyles();
  const account = useAccount();
  const isOnline = useIsOnline();
  const draft = useDraft(client);
  const sender = useSendMessage(client.id);
  const suggestion = useReplySuggestion(client.id, draft.replaceText);
  const [channel, setChannel] = useState<Channel>('sms');
  const [isTemplateSheetOpen, setIsTemplateSheetOpen] = useState(false);

  const isSms = channel === 'sms';
  const otherChannel = isSms ? 'viber_share' : 'sms';
  const body = fillForClient(draft.text, client, account);
  const isComplete = body !== '' && findPlaceholders(body).length === 0;
  const canSend = isOnline && isComplete && (!isSms || body.length <= MAX_SMS_LENGTH);

  async function sendDraft() {
    const sentText = draft.text;
    suggestion.cancel();
    haptics.tap();
    if (await sender.send(channel, body)) draft.removeSentText(sentText);
  }

  function switchChannel() {
    sender.clearError();
    setChannel(otherChannel);
  }

  return (
    <>
      <SuggestionNotice suggestion={suggestion} />
      {draft.canUndo && (
        <Banner
          rounded
          tone="neutral"
          message={t('composer.replaced')}
          action={{ label: t('common:undo'), onPress: draft.undoReplacement }}
        />
      )}
      <GapNotice clientId={client.id} text={draft.text} onChangeText={draft.typeText} />
      {sender.errorMessage && <Banner rounded tone="error" icon="error" message={sender.errorMessage} />}

      <Row>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.tools}
        >
          <Chip icon="template" label={t('composer.templates')} onPress={() => setIsTemplateSheetOpen(true)} />
          <Chip
            icon="suggest"
            label={t('composer.suggest')}
            disabled={!isOnline}
            loading={suggestion.status === 'loading'}
            onPress={suggestion.request}
          />
        </ScrollView>
        <Chip
          tone="accent"
          trailingIcon="swap"
          label={t(`channels.${channel}`)}
          accessibilityLabel={t('composer.channel', {
            channel: t(`channels.${channel}`),
            otherChannel: t(`channels.${otherChannel}`),
          })}
          onPress={switchChannel}
        />
      </Row>

      {/* Above the input, so that the input does not move when typing starts. */}
      {body !== '' && isSms && <SmsCounter text={body} />}
      {body !== '' && !isOnline && (
        <Text variant="small" color="warning" align="right">
          {t('composer.offline')}
        </Text>
      )}

      <Row align="flex-end">
        <AttachMenu clientId={client.id} onOpen={draft.saveTypedText} />
        <MessageInput
          value={draft.text}
          onChangeText={(text) => {
            sender.clearError();
            draft.typeText(text);
          }}
        />
        {isSms && getSmsPhone(client) === null ? (
          <View style={styles.noMobile}>
            <NoMobileButton clientId={client.id} onChooseViber={switchChannel} />
          </View>
        ) : (
          <IconButton
            variant="primary"
            icon={isSms ? 'send' : 'share'}
            label={isSms ? t('common:send') : t('composer.shareToViber')}
            disabled={!canSend}
            loading={sender.isSending}
            onPress={sendDraft}
          />
        )}
      </Row>

      {isTemplateSheetOpen && (
        <TemplateSheet client={client} onSelect={draft.replaceText} onClose={() => setIsTemplateSheetOpen(false)} />
      )}
    </>
  );
}

function SuggestionNotice({ suggestion }: { suggestion: ReplySuggestion }) {
  const { t } = useTranslation(['messaging', 'common']);
  if (suggestion.status === 'idle') return null;

  return suggestion.status === 'loading' ? (
    <Banner
      rounded
      tone="accent"
      icon="suggest"
      message={t('suggestion.loading')}
      action={{ label: t('common:cancel'), onPress: suggestion.cancel }}
    />
  ) : (
    <Banner
      rounded
      tone="error"
      icon="error"
      message={t(`suggestion.${suggestion.status}`)}
      action={{ label: t('common:retry'), onPress: suggestion.request }}
    />
  );
}

const useStyles = createStyles((colors) => ({
  composer: {
    gap: spacing.xs,
    paddingTop: 6,
    paddingHorizontal: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  // The padding leaves room for the chips' hit slop inside the scroll view.
  tools: { gap: spacing.sm, paddingVertical: 6 },
  noMobile: { paddingBottom: spacing.xs },
  hiddenNumber: { paddingVertical: spacing.md },
}));
