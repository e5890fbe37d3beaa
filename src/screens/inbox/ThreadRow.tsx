import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Row } from '../../api/types';
import { getUnreadCount } from '../../domain/clients';
import { useAppSelector } from '../../state/hooks';
import { selectAccount } from '../../state/selectors';
import { Avatar, ListRow, useFormat } from '../../ui';
import { getClientDisplayName } from '../clients/getClientDisplayName';
import { buildPreview } from './preview';

export const ThreadRow = memo(function ThreadRow({ client }: { client: Row<'clients'> }) {
  const { t } = useTranslation('inbox');
  const format = useFormat();
  const businessName = useAppSelector((state) => selectAccount(state).businessName);
  const title = getClientDisplayName(client);
  const preview = buildPreview(client, businessName, t, format);
  const time = client.lastActivityAt ? format.listTime(client.lastActivityAt) : undefined;
  const unreadCount = getUnreadCount(client);
  const labelParts = [
    title,
    time,
    preview.text,
    unreadCount > 0 && t('unreadCount', { count: unreadCount }),
    client.hasMissedCall && client.previewKind !== 'missed_call' && t('previews.missed_call'),
  ];

  return (
    <ListRow
      leading={<Avatar name={client.name} icon={client.isHiddenNumber ? 'hiddenNumber' : undefined} />}
      title={title}
      subtitle={preview.text}
      subtitleIcon={preview.icon}
      subtitleColor={preview.color}
      meta={time}
      metaColor={unreadCount > 0 ? 'accent' : undefined}
      badgeCount={unreadCount}
      emphasized={unreadCount > 0}
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.push(`/thread/${client.id}`)}
    />
  );
});
