import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../state/hooks';
import { Icon, MenuGroup, MenuItem, Screen, spacing } from '../../ui';
import { useCopyText } from '../common/useCopyText';
import { BusinessNumberCard } from './BusinessNumberCard';

/** Returns the call-forwarding service codes, in the order shown. A landline's keypad has no plus sign. */
function getForwardingCodes(businessNumber: string) {
  return [
    { kind: 'mobileAll', code: `**21*${businessNumber}#` },
    { kind: 'mobileUnanswered', code: `**004*${businessNumber}#` },
    { kind: 'mobileCancel', code: '##002#' },
    { kind: 'landlineAll', code: `*21*${businessNumber.replace('+30', '').replace('+', '00')}#` },
    { kind: 'landlineCancel', code: '#21#' },
  ] as const;
}

export function NumberScreen() {
  const { t } = useTranslation('settings');
  const copyText = useCopyText();
  const { businessNumber } = useAccount();
  return (
    <Screen scroll padded={false} title={t('number.title')}>
      <View style={styles.card}>
        <BusinessNumberCard />
      </View>
      {businessNumber && (
        <MenuGroup title={t('forwarding.title')} footer={t('forwarding.footer')}>
          {getForwardingCodes(businessNumber).map(({ kind, code }) => (
            <MenuItem
              key={kind}
              label={code}
              description={t(`forwarding.${kind}`)}
              trailing={<Icon name="copy" color="accent" />}
              onPress={() => copyText(code)}
            />
          ))}
        </MenuGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.md, paddingHorizontal: spacing.md } });
