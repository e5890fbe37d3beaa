import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Row } from './layout';
import { Text } from './Text';
import { createStyles } from './theme';
import { radii, shadows, spacing } from './tokens';

type CardProps = {
  title?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function Card({ title, trailing, style, children }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {!!title && (
        <Row justify="space-between" wrap>
          <Text role="heading" variant="heading" color="accent" style={styles.title}>
            {title}
          </Text>
          {trailing}
        </Row>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  title: { flexShrink: 1 },
}));
