import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from './theme';
import { spacing } from './tokens';

type ColumnProps = { gap?: keyof typeof spacing; style?: StyleProp<ViewStyle>; children?: ReactNode };
type RowProps = ColumnProps & {
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
};

export function Row({ gap = 'sm', align, justify, wrap, style, children }: RowProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.row,
        gapStyles[gap],
        align && { alignItems: align },
        justify && { justifyContent: justify },
        wrap && styles.wrap,
        style,
      ]}
    >
      {children}
    </View>
  );
}

export function Column({ gap = 'md', style, children }: ColumnProps) {
  return <View style={[gapStyles[gap], style]}>{children}</View>;
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const gapStyles = StyleSheet.create(Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])));

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
}));
