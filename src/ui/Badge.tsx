import { View } from 'react-native';

import { Text } from './Text';
import { createStyles } from './theme';
import { radii } from './tokens';

export function Badge({ count }: { count: number }) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="small" color="onPrimary" tabular maxFontSizeMultiplier={1.2} style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  count: { fontWeight: '700' },
}));
