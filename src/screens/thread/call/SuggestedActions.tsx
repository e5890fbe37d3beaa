import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Row } from '../../../api/types';
import { listSuggestedActions, type SuggestedAction } from '../../../domain/suggestedActions';
import { useClientRows, useRow } from '../../../state/hooks';
import {
  createStyles,
  Icon,
  radii,
  spacing,
  Text,
  TOUCH_TARGET,
  Touchable,
  useFormat,
  useNow,
  type IconName,
} from '../../../ui';

export function SuggestedActions({ call }: { call: Row<'calls'> }) {
  const { clientId } = call;
  const { t } = useTranslation('thread');
  const styles = useStyles();
  const format = useFormat();
  const client = useRow('clients', clientId);
  const appointments = useClientRows('appointments', clientId);
  const quotes = useClientRows('quotes', clientId);
  const now = useNow();
  if (!client) return null;

  function describeAction(action: SuggestedAction): { icon: IconName; detail: string; href: Href } {
    switch (action.type) {
      case 'client': {
        const { name, address } = action;
        return {
          icon: 'addPerson',
          detail: [name, address].filter(Boolean).join(', '),
          href: { pathname: '/client/[clientId]', params: { clientId, name, address } },
        };
      }
      case 'visit': {
        const { startAt, address, note } = action;
        return {
          icon: 'calendar',
          detail: `${format.weekdayDate(startAt)}, ${format.time(startAt)}`,
          href: { pathname: '/appointment/new', params: { clientId, startAt, address, note } },
        };
      }
      case 'quote': {
        const { description } = action;
        return {
          icon: 'quoteOutline',
          detail: description,
          href: { pathname: '/quote/new', params: { clientId, description } },
        };
      }
    }
  }

  return listSuggestedActions(call, { client, appointments, quotes }, now).map((action) => {
    const { icon, detail, href } = describeAction(action);
    const title = t(`suggestions.${action.type}`);
    return (
      <Touchable
        key={action.type}
        label={`${title}: ${detail}`}
        onPress={() => router.push(href)}
        style={styles.action}
      >
        <Icon name={icon} size={20} color="accent" />
        <View style={styles.texts}>
          <Text variant="bodyStrong" color="accent">
            {title}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {detail}
          </Text>
        </View>
        <Icon name="next" size={16} color="accent" />
      </Touchable>
    );
  });
}

const useStyles = createStyles((colors) => ({
  action: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.accentContainer,
  },
  texts: { flex: 1 },
}));
