import { useCallback, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { extractDialString, isEmergencyNumber, MAX_DIAL_STRING_LENGTH } from '../../domain/dialing';
import { formatPartialPhoneNumber } from '../../domain/phoneNumbers';
import { useServices } from '../../services/context';
import {
  createStyles,
  haptics,
  Icon,
  radii,
  Row,
  shadows,
  showToast,
  spacing,
  Text,
  TOUCH_TARGET,
  Touchable,
} from '../../ui';
import { Keypad } from '../call/Keypad';
import { useCallBlocker } from '../call/useStartCall';

interface DialPadProps {
  dialString: string;
  onChange: Dispatch<SetStateAction<string>>;
  onCall: () => void;
}

function appendKey(dialString: string, key: string): string {
  return key === '+' && dialString !== '' ? dialString : (dialString + key).slice(0, MAX_DIAL_STRING_LENGTH);
}

export function DialPad({ dialString, onChange, onCall }: DialPadProps) {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { clipboard } = useServices();
  const blocker = useCallBlocker();
  const isEmpty = dialString === '';
  const isEmergency = isEmergencyNumber(dialString);
  const hint = isEmergency ? t('dialer.emergency') : blocker;

  const handleKeyPress = useCallback((key: string) => onChange((current) => appendKey(current, key)), [onChange]);

  function deleteKey(): void {
    haptics.tap();
    onChange(dialString.slice(0, -1));
  }

  async function pasteNumber(): Promise<void> {
    const pastedString = extractDialString(await clipboard.readText());
    if (pastedString) onChange(pastedString);
    else showToast({ message: t('dialer.nothingToPaste') });
  }

  return (
    <View style={[styles.panel, { paddingBottom: spacing.md + insets.bottom }]}>
      <View aria-live="polite" style={styles.display}>
        <Text
          variant="largeTitle"
          color={isEmpty ? 'onSurfaceVariant' : 'onSurface'}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          tabular
          style={isEmpty && styles.placeholder}
        >
          {isEmpty ? t('dialer.placeholder') : formatPartialPhoneNumber(dialString)}
        </Text>
        {!!hint && (
          <Text variant="caption" color={isEmergency ? 'error' : 'warning'} align="center">
            {hint}
          </Text>
        )}
      </View>
      <Keypad variant="dialer" onKeyPress={handleKeyPress} />
      <Row>
        <Touchable onPress={pasteNumber} style={styles.sideButton}>
          <Text variant="bodyStrong" color="accent" maxFontSizeMultiplier={1.1}>
            {t('dialer.paste')}
          </Text>
        </Touchable>
        <Touchable
          label={t('dialer.call')}
          disabled={isEmpty || (!!blocker && !isEmergency)}
          onPress={onCall}
          style={styles.callButton}
        >
          <Icon name="call" size={28} color="onPrimary" />
        </Touchable>
        <Touchable
          label={t('dialer.backspace')}
          disabled={isEmpty}
          onPress={deleteKey}
          onLongPress={() => onChange('')}
          style={styles.sideButton}
        >
          <Icon name="backspace" size={28} />
        </Touchable>
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    marginTop: -radii.sheet,
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  display: { minHeight: 52, justifyContent: 'center' },
  placeholder: { fontWeight: '400' },
  sideButton: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  callButton: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.callAccept,
  },
}));
