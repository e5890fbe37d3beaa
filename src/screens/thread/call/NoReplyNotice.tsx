import { useTranslation } from 'react-i18next';

import type { Row } from '../../../api/types';
import { Text } from '../../../ui';

/** Explains why an automatic reply that was due did not go out. */
export function NoReplyNotice({ outcome }: { outcome: Row<'calls'>['automaticReply'] }) {
  const { t } = useTranslation('thread');
  if (!outcome || outcome === 'sent') return null;
  return (
    <Text variant="caption" color="onSurfaceVariant">
      {t(`noReply.${outcome}`)}
    </Text>
  );
}
