import { useTranslation } from 'react-i18next';

import { useIsCacheLoaded } from '../../state/hooks';
import { EmptyState, goBack, Screen, SkeletonList, type IconName } from '../../ui';

/** Stands in for the editor of a row that is still loading from the cache or has been deleted. */
export function MissingRowScreen({ title, icon, message }: { title: string; icon: IconName; message: string }) {
  const { t } = useTranslation();
  const isLoaded = useIsCacheLoaded();
  return (
    <Screen title={title}>
      {isLoaded ? (
        <EmptyState icon={icon} title={message} action={{ label: t('back'), onPress: goBack }} />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
