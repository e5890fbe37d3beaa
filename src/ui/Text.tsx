import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { createStyles } from './theme';
import { typography, type ColorName, type TextVariant } from './tokens';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Uses fixed-width digits, for amounts, times and durations. */
  tabular?: boolean;
};

export function Text({ variant = 'body', color = 'onSurface', align, tabular, style, ...props }: TextProps) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        variantStyles[variant],
        colorStyles[color],
        align && styles[align],
        props.numberOfLines !== undefined && styles.truncated,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const useColorStyles = createStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
  // Truncated text clips at its box, and the accent of a Greek capital overhangs to the left.
  truncated: { paddingLeft: 3, marginLeft: -3 },
});
