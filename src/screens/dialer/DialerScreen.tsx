import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { extractDialString } from '../../domain/dialing';
import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { useAccount } from '../../state/hooks';
import { Banner, Screen } from '../../ui';
import { useStartCall } from '../call/useStartCall';
import { ClientPicker } from '../clients/ClientPicker';
import { usePermission } from '../common/usePermission';
import { DialerSuggestions } from './DialerSuggestions';
import { DialPad } from './DialPad';

export function DialerScreen() {
  const { t } = useTranslation(['calls', 'common']);
  const { phone = '' } = useLocalSearchParams<{ phone?: string }>();
  const { businessNumber } = useAccount();
  const microphone = usePermission('microphone');
  const startCall = useStartCall();
  const [dialString, setDialString] = useState(() => extractDialString(phone));
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const callNumber = (phoneNumber: string) => void startCall({ phoneNumber });

  return (
    <Screen
      title={t('dialer.title')}
      subtitle={businessNumber ? t('dialer.subtitle', { number: formatPhoneNumber(businessNumber) }) : undefined}
      actions={[{ icon: 'clients', label: t('dialer.chooseClient'), onPress: () => setIsPickerOpen(true) }]}
    >
      {microphone.status === 'denied' && (
        <Banner
          icon="mute"
          message={t('failures.microphoneDenied.help')}
          action={{ label: t('common:openSettings'), onPress: microphone.openSettings }}
        />
      )}
      <View style={styles.suggestions}>
        <DialerSuggestions dialString={dialString} onCall={callNumber} />
      </View>
      <DialPad dialString={dialString} onChange={setDialString} onCall={() => callNumber(dialString)} />
      <ClientPicker
        visible={isPickerOpen}
        onSelect={({ id }) => void startCall({ clientId: id })}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ suggestions: { flex: 1, overflow: 'hidden' } });
