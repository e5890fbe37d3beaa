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

export function Row({ gap = 'sm', align = 'center', justify, wrap, style, children }: RowProps) {
  const layout: ViewStyle = {
    flexDirection: 'row',
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View style={[layout, style]}>{children}</View>;
}

export function Column({ gap = 'md', style, children }: ColumnProps) {
  return <View style={[{ gap: spacing[gap] }, style]}>{children}</View>;
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStyles((colors) => ({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
}));
