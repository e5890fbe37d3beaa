import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { splitLinks } from '../../domain/textLinks';
import { showToast, useDialogs } from '../../ui';
import { useStartCall } from '../call/useStartCall';
import { useCopyText } from '../common/useCopyText';

type LinkProps = { text: string; target: string; onLongPress: () => void };

/** A message's text with tappable web addresses and phone numbers. It inherits the style of the enclosing Text. */
export function LinkedText({ text, onLongPress }: { text: string; onLongPress: () => void }) {
  const parts = useMemo(() => splitLinks(text), [text]);
  return parts.map((part, index) => {
    if (part.type === 'text') return part.text;
    const Link = part.type === 'link' ? WebLink : PhoneLink;
    return <Link key={index} text={part.text} target={part.target} onLongPress={onLongPress} />;
  });
}

function WebLink({ text, target, onLongPress }: LinkProps) {
  const { t } = useTranslation('messaging');
  const openLink = () => openURL(target).catch(() => showToast({ tone: 'error', message: t('bubble.linkFailed') }));
  return (
    <Text role="link" onPress={openLink} onLongPress={onLongPress} style={styles.link}>
      {text}
    </Text>
  );
}

function PhoneLink({ text, target: phoneNumber, onLongPress }: LinkProps) {
  const { t } = useTranslation(['messaging', 'common']);
  const { chooseAction } = useDialogs();
  const startCall = useStartCall();
  const copyText = useCopyText();

  async function offerActions() {
    const choice = await chooseAction({
      title: formatPhoneNumber(phoneNumber),
      options: [
        { value: 'call', label: t('common:call'), icon: 'callOutline' },
        { value: 'addClient', label: t('bubble.addClient'), icon: 'addPerson' },
        { value: 'copy', label: t('common:copy'), icon: 'copy' },
      ],
    });
    if (choice === 'call') await startCall({ phoneNumber });
    if (choice === 'addClient') router.push({ pathname: '/client/new', params: { phone: phoneNumber } });
    if (choice === 'copy') await copyText(text);
  }

  return (
    <Text role="link" onPress={offerActions} onLongPress={onLongPress} style={styles.link}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
