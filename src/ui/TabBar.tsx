import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { Badge } from './Badge';
import { Text } from './Text';
import { createStyles, useColors } from './theme';
import { radii, shadows, spacing } from './tokens';
import { Touchable } from './Touchable';

const ICON_SIZE = 24;

export function TabBar({ state, descriptors, emitter, navigateToTab, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const colors = useColors();

  function selectTab(routeKey: string): void {
    emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigateToTab(routeKey);
  }

  return (
    <View style={styles.backdrop}>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map(({ key, name }, index) => {
          const { title, tabBarIcon, tabBarBadge } = descriptors[key]?.options ?? {};
          const focused = index === state.index;
          const color = focused ? 'accent' : 'onSurfaceVariant';
          return (
            <Touchable
              // The key of a route changes when its screen is preloaded.
              key={name}
              role="tab"
              aria-selected={focused}
              label={tabBarBadge ? `${title}, ${tabBarBadge}` : title}
              onPress={() => selectTab(key)}
              style={styles.tab}
            >
              {tabBarIcon?.({ focused, color: colors[color], size: ICON_SIZE })}
              <Text
                color={color}
                numberOfLines={1}
                allowFontScaling={false}
                style={[styles.label, focused && styles.focusedLabel]}
              >
                {title}
              </Text>
              {!!tabBarBadge && (
                <View style={styles.badgeRing}>
                  <Badge count={Number(tabBarBadge)} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
  // Tabs grow from their labels' widths, because the longest Greek label exceeds a fifth of a small screen.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  badgeRing: {
    position: 'absolute',
    top: 1,
    left: '50%',
    marginLeft: 5,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  label: { fontSize: 11, lineHeight: 15, fontWeight: '500' },
  focusedLabel: { fontWeight: '600' },
}));
