import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Row } from '../../../api/types';
import { listSuggestedActions, type SuggestedAction } from '../../../domain/suggestedActions';
import { useClientRows, useRow } from '../../../state/hooks';
import { Button, useFormat, useNow, type IconName } from '../../../ui';

export function SuggestedActions({ call }: { call: Row<'calls'> }) {
  const { clientId } = call;
  const { t } = useTranslation('thread');
  const format = useFormat();
  const client = useRow('clients', clientId);
  const appointments = useClientRows('appointments', clientId);
  const quotes = useClientRows('quotes', clientId);
  const now = useNow();
  if (!client) return null;

  function describeAction(action: SuggestedAction): { icon: IconName; label: string; href: Href } {
    switch (action.type) {
      case 'client': {
        const { name, address } = action;
        return {
          icon: 'addPerson',
          label: t('suggestions.client', { details: [name, address].filter(Boolean).join(', ') }),
          href: { pathname: '/client/[clientId]', params: { clientId, name, address } },
        };
      }
      case 'visit': {
        const { startAt, address, note } = action;
        return {
          icon: 'calendar',
          label: t('suggestions.visit', { date: format.weekdayDate(startAt), time: format.time(startAt) }),
          href: { pathname: '/appointment/new', params: { clientId, startAt, address, note } },
        };
      }
      case 'quote': {
        const { description } = action;
        return {
          icon: 'quoteOutline',
          label: t('suggestions.quote', { description }),
          href: { pathname: '/quote/new', params: { clientId, description } },
        };
      }
    }
  }

  return listSuggestedActions(call, { client, appointments, quotes }, now).map((action) => {
    const { icon, label, href } = describeAction(action);
    return <Button key={action.type} variant="tonal" icon={icon} label={label} onPress={() => router.push(href)} />;
  });
}
