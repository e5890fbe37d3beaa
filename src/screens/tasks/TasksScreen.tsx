import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector, useIsCacheLoaded, useRefresh } from '../../state/hooks';
import { selectTaskGroups, type Task } from '../../state/tasks';
import {
  createStyles,
  EmptyState,
  Icon,
  Screen,
  SectionHeader,
  SkeletonList,
  spacing,
  Text,
  TOUCH_TARGET,
  Touchable,
  useNow,
} from '../../ui';
import { TaskRow } from './TaskRow';

/** A string names the section whose header it stands for. */
type ListItem = Task | 'callbacks' | 'nextSteps' | 'completed';

const openNewTask = () => router.push('/task/new');

export const TasksScreen = memo(function TasksScreen() {
  const { t } = useTranslation(['tasks', 'common']);
  const styles = useStyles();
  const now = useNow();
  const isLoaded = useIsCacheLoaded();
  const { isRefreshing, refresh } = useRefresh();
  const { callbacks, nextSteps, completed } = useAppSelector(selectTaskGroups);
  const [isCompletedExpanded, setIsCompletedExpanded] = useState(false);
  const openCount = callbacks.length + nextSteps.length;

  const items = useMemo(
    (): ListItem[] => [
      ...(callbacks.length > 0 ? (['callbacks', ...callbacks] as const) : []),
      ...(nextSteps.length > 0 ? (['nextSteps', ...nextSteps] as const) : []),
      ...(completed.length > 0 ? (['completed', ...(isCompletedExpanded ? completed : [])] as const) : []),
    ],
    [callbacks, nextSteps, completed, isCompletedExpanded],
  );

  function renderItem({ item }: { item: ListItem }) {
    if (typeof item !== 'string') return <TaskRow task={item} now={now} />;
    return (
      <View style={styles.section}>
        {item === 'completed' ? (
          <Touchable
            aria-expanded={isCompletedExpanded}
            onPress={() => setIsCompletedExpanded(!isCompletedExpanded)}
            style={styles.bar}
          >
            <Text color="onSurfaceVariant" style={styles.barLabel}>
              {t('sections.completed', { count: completed.length })}
            </Text>
            <Icon name={isCompletedExpanded ? 'collapse' : 'expand'} size={20} />
          </Touchable>
        ) : (
          <SectionHeader title={t(`sections.${item}`)} />
        )}
      </View>
    );
  }

  if (!isLoaded) {
    return (
      <Screen kind="tab" title={t('common:tabs.tasks')} subtitle={t('common:loading')}>
        <SkeletonList />
      </Screen>
    );
  }

  return (
    <Screen
      kind="tab"
      title={t('common:tabs.tasks')}
      subtitle={openCount > 0 ? t('openCount', { count: openCount }) : t('noneOpen')}
    >
      <Touchable onPress={openNewTask} style={styles.bar}>
        <Icon name="add" />
        <Text variant="bodyLarge" color="onSurfaceVariant">
          {t('newTask')}
        </Text>
      </Touchable>
      <FlashList
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => (typeof item === 'string' ? item : 'task')}
        renderItem={renderItem}
        ListHeaderComponent={
          openCount === 0 ? (
            <View style={styles.empty}>
              <EmptyState icon="tasks" title={t('empty.title')} message={t('empty.message')} />
            </View>
          ) : null
        }
        refreshing={isRefreshing}
        onRefresh={refresh}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
});

const useStyles = createStyles((colors) => ({
  content: { paddingBottom: spacing.xl },
  section: { paddingTop: spacing.md },
  empty: { minHeight: 360 },
  bar: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  barLabel: { flex: 1 },
}));
