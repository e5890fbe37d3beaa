import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../state/hooks';
import { selectUnreadThreadCount } from '../../state/inbox';
import { selectOpenTaskCount } from '../../state/tasks';
import { Icon, TabBar } from '../../ui';

export function TabLayout() {
  const { t } = useTranslation();
  const unreadThreadCount = useAppSelector(selectUnreadThreadCount);
  const openTaskCount = useAppSelector(selectOpenTaskCount);

  function getOptions(
    name: 'inbox' | 'clients' | 'calendar' | 'tasks' | 'more',
    badgeCount?: number,
  ): BottomTabNavigationOptions {
    return {
      title: t(`tabs.${name}`),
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
