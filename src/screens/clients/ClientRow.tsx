import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { joinDetails } from '../../domain/text';
import type { Client } from '../../state/clients';
import { useIsPending } from '../../state/hooks';
import { Avatar, ListRow } from '../../ui';
import { getClientDisplayName } from './getClientDisplayName';

type ClientRowProps = { client: Client; onPress: (client: Client) => void };

export const ClientRow = memo(function ClientRow({ client, onPress }: ClientRowProps) {
  const { t } = useTranslation(['clients', 'common']);
  const isPending = useIsPending(client.id);
  const [phone] = client.phones;
  const details = client.name ? [phone && formatPhoneNumber(phone), client.address] : [t('unnamed')];
  const status = getStatus();

  function getStatus() {
    if (isPending) return { icon: 'pending', color: 'warning', label: t('common:pendingSync') } as const;
    if (client.isBlocked) return { icon: 'block', color: 'error', label: t('block.status') } as const;
    return undefined;
  }

  return (
    <ListRow
      title={getClientDisplayName(client)}
      subtitle={status?.label ?? (joinDetails(...details) || t('noPhone'))}
      subtitleIcon={status?.icon}
      subtitleColor={status?.color}
      leading={<Avatar name={client.name} />}
      onPress={() => onPress(client)}
    />
  );
});
