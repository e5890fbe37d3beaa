import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Row } from '../../api/types';
import { fillTemplate } from '../../domain/templates';
import { useAppSelector, useIsCacheLoaded, useIsPending, useRefresh } from '../../state/hooks';
import { selectSortedTemplates } from '../../state/messaging';
import { EmptyState, Fab, FAB_CLEARANCE, IconTile, ListRow, Screen, SkeletonList } from '../../ui';
import { usePlaceholderLabels } from './usePlaceholderLabels';

const openNewTemplate = () => router.push('/template/new');

export function TemplatesScreen() {
  const { t } = useTranslation('templates');
  const templates = useAppSelector(selectSortedTemplates);
  const isCacheLoaded = useIsCacheLoaded();
  const { isRefreshing, refresh } = useRefresh();

  if (templates.length === 0) {
    return (
      <Screen title={t('title')}>
        {isCacheLoaded ? (
          <EmptyState
            icon="template"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ label: t('new'), icon: 'add', onPress: openNewTemplate }}
          />
        ) : (
          <SkeletonList />
        )}
      </Screen>
    );
  }

  return (
    <Screen title={t('title')} subtitle={t('count', { count: templates.length })}>
      <FlashList
        data={templates}
        keyExtractor={(template) => template.id}
        renderItem={({ item }) => <TemplateRow template={item} />}
        refreshing={isRefreshing}
        onRefresh={refresh}
        contentContainerStyle={{ paddingBottom: FAB_CLEARANCE }}
      />
      <Fab icon="add" label={t('new')} onPress={openNewTemplate} />
    </Screen>
  );
}

const TemplateRow = memo(function TemplateRow({ template }: { template: Row<'templates'> }) {
  const { t } = useTranslation();
  const isPending = useIsPending(template.id);
  const labels = usePlaceholderLabels();
  return (
    <ListRow
      leading={<IconTile icon={isPending ? 'sync' : 'template'} tone={isPending ? 'warning' : 'accent'} />}
      title={template.title}
      subtitle={fillTemplate(template.body, labels)}
      subtitleLines={2}
      meta={isPending ? t('pendingSync') : undefined}
      onPress={() => router.push(`/template/${template.id}`)}
    />
  );
});
