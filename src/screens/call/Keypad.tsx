import { memo } from 'react';
import { View } from 'react-native';

import { createStyles, haptics, radii, spacing, Text, Touchable } from '../../ui';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['*', '0', '#'],
];

interface KeypadProps {
  onKeyPress: (key: string) => void;
  /** `dialer` types + on a long press of 0; `call` has the colours of the call screen. */
  variant: 'dialer' | 'call';
}

export const Keypad = memo(function Keypad({ onKeyPress, variant }: KeypadProps) {
  const styles = useStyles();
  const isOnCall = variant === 'call';

  function pressKey(key: string): void {
    haptics.tap();
    onKeyPress(key);
  }

  function renderKey(key: string) {
    const hasPlus = key === '0' && !isOnCall;
    return (
      <Touchable
        key={key}
        label={key}
        onPress={() => pressKey(key)}
        onLongPress={hasPlus ? () => pressKey('+') : undefined}
        style={[styles.key, isOnCall && styles.callKey]}
      >
        <Text
          variant="largeTitle"
          color={isOnCall ? 'onPrimary' : 'onSurface'}
          maxFontSizeMultiplier={1.2}
          style={styles.digit}
        >
          {key}
        </Text>
        {hasPlus && (
          <Text color="onSurfaceVariant" maxFontSizeMultiplier={1.2} style={styles.plus}>
            +
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  keypad: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  key: {
    flex: 1,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.divider,
  },
  callKey: { backgroundColor: colors.callSurface },
  digit: { fontWeight: '500' },
  plus: { position: 'absolute', left: '50%', marginLeft: spacing.lg },
}));
