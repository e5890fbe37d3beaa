import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector, useIsCacheLoaded } from '../../state/hooks';
import { selectUnreadThreadCount } from '../../state/inbox';
import { selectOpenTaskCount } from '../../state/tasks';
import { Icon, TabBar } from '../../ui';

const TAB_NAMES = ['inbox', 'clients', 'calendar', 'tasks', 'more'] as const;
const PRELOAD_INTERVAL_MS = 250;

/** Counts up to the last tab once the cache is loaded, so that the tabs mount one at a time behind the open one. */
function usePreloadedTabCount(): number {
  const isCacheLoaded = useIsCacheLoaded();
  const [count, setCount] = useState(1);
  useEffect(() => {
    if (!isCacheLoaded || count === TAB_NAMES.length) return;
    const timer = setTimeout(() => setCount(count + 1), PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [count, isCacheLoaded]);
  return count;
}

/** Each tab's screen is memoized, because the router renders it again when it first gains or loses focus. */
export function TabLayout() {
  const { t } = useTranslation();
  const unreadThreadCount = useAppSelector(selectUnreadThreadCount);
  const openTaskCount = useAppSelector(selectOpenTaskCount);
  const preloadedTabCount = usePreloadedTabCount();

  function getOptions(name: (typeof TAB_NAMES)[number], badgeCount?: number): BottomTabNavigationOptions {
    return {
      title: t(`tabs.${name}`),
      lazy: TAB_NAMES.indexOf(name) >= preloadedTabCount,
      tabBarBadge: badgeCount,
      tabBarIcon: ({ focused, size }) => (
        <Icon name={focused ? `${name}Active` : name} size={size} color={focused ? 'accent' : 'onSurfaceVariant'} />
      ),
    };
  }

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={getOptions('inbox', unreadThreadCount)} />
      <Tabs.Screen name="clients" options={getOptions('clients')} />
      <Tabs.Screen name="calendar" options={getOptions('calendar')} />
      <Tabs.Screen name="tasks" options={getOptions('tasks', openTaskCount)} />
      <Tabs.Screen name="more" options={getOptions('more')} />
    </Tabs>
  );
}
