import { StyleSheet, View } from 'react-native';

import { haptics, Icon, radii, spacing, Text, Touchable, useColors, type ColorName, type IconName } from '../../ui';

const BUTTON_SIZE = 72;

interface CallButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Makes the button a switch. */
  checked?: boolean;
  disabled?: boolean;
  isLabelHidden?: boolean;
}

export function CallButton({
  icon,
  label,
  onPress,
  color = 'callSurface',
  checked,
  disabled,
  isLabelHidden,
}: CallButtonProps) {
  const colors = useColors();

  function handlePress(): void {
    haptics.tap();
    onPress();
  }

  return (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      label={label}
      disabled={disabled}
      onPress={handlePress}
      style={styles.button}
    >
      <View style={[styles.circle, { backgroundColor: colors[checked ? 'onPrimary' : color] }]}>
        <Icon
          name={icon}
          size={30}
          color={checked ? 'callGradientEnd' : 'onPrimary'}
          style={icon === 'hangUp' && styles.hangUpIcon}
        />
      </View>
      {!isLabelHidden && (
        <Text color="onPrimary" align="center" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: spacing.sm },
  circle: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  hangUpIcon: { transform: [{ rotate: '135deg' }] },
});
