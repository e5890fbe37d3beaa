import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Row } from '../../api/types';
import { formatPhoneNumber, parsePhoneNumber } from '../../domain/phoneNumbers';
import { createSearchMatcher } from '../../domain/search';
import { getClientNumber, selectRecentCalls } from '../../state/calls/selectors';
import { selectPhoneEntries } from '../../state/clients';
import { useAppSelector, useIsCacheLoaded, useRow } from '../../state/hooks';
import {
  Avatar,
  Button,
  Column,
  ListRow,
  radii,
  SectionHeader,
  SkeletonList,
  spacing,
  Text,
  useFormat,
} from '../../ui';
import { useResultLimit } from '../common/useResultLimit';

type CallHandler = (phoneNumber: string) => void;

const CALL_ICONS = { incoming: 'callIncoming', outgoing: 'callOutgoing', missed: 'callMissed' } as const;

/** New first rows stay in view, and the last row scrolls clear of the dial pad's rounded corners. */
const LIST_PROPS = {
  maintainVisibleContentPosition: { disabled: true },
  contentContainerStyle: { paddingBottom: radii.sheet },
};

export function RecentCalls({ onCall }: { onCall: CallHandler }) {
  const { t } = useTranslation('calls');
  const calls = useAppSelector(selectRecentCalls);
  const isCacheLoaded = useIsCacheLoaded();
  if (!isCacheLoaded) return <SkeletonList rowCount={3} />;
  if (calls.length === 0) return <EmptyMessage message={t('dialer.noRecent')} />;
  return (
    <FlashList
      {...LIST_PROPS}
      data={calls}
      keyExtractor={(call) => call.id}
      ListHeaderComponent={<SectionHeader title={t('dialer.recent')} />}
      renderItem={({ item }) => <RecentCallRow call={item} onCall={onCall} />}
    />
  );
}

function RecentCallRow({ call, onCall }: { call: Row<'calls'>; onCall: CallHandler }) {
  const { t } = useTranslation('calls');
  const format = useFormat();
  const name = useRow('clients', call.clientId)?.name;
  const phoneNumber = getClientNumber(call);
  const numberLabel = formatPhoneNumber(phoneNumber);
  const directionKind = call.direction === 'in' ? 'incoming' : 'outgoing';
  const kind = call.status === 'missed' ? 'missed' : directionKind;
  const kindLabel = t(`dialer.${kind}`);
  const subtitle = name ? `${kindLabel} · ${numberLabel}` : kindLabel;
  const time = format.listTime(call.startedAt);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name || numberLabel}
      subtitle={subtitle}
      subtitleIcon={CALL_ICONS[kind]}
      subtitleColor={kind === 'missed' ? 'error' : undefined}
      meta={time}
      label={`${t('dialer.callClient', { name: name || numberLabel })}, ${time}, ${subtitle}`}
      onPress={() => onCall(phoneNumber)}
    />
  );
}

export function MatchingClients({ dialString, onCall }: { dialString: string; onCall: CallHandler }) {
  const { t } = useTranslation('calls');
  const entries = useAppSelector(selectPhoneEntries);
  const { limit, limitedListProps } = useResultLimit(dialString);
  const isMatch = createSearchMatcher(dialString);
  const matches = entries.filter(({ phone }) => isMatch(phone));

  if (matches.length === 0) {
    return <EmptyMessage message={t('dialer.noMatches')} newClientPhone={parsePhoneNumber(dialString)} />;
  }
  return (
    <FlashList
      {...LIST_PROPS}
      {...(matches.length > limit && limitedListProps)}
      data={matches.slice(0, limit)}
      keyExtractor={({ phone }) => phone}
      ListHeaderComponent={<SectionHeader title={t('dialer.matches')} />}
      renderItem={({ item: { name, phone } }) => (
        <ListRow
          leading={<Avatar name={name} />}
          title={name || formatPhoneNumber(phone)}
          subtitle={name && formatPhoneNumber(phone)}
          label={t('dialer.callClient', { name: [name, formatPhoneNumber(phone)].filter(Boolean).join(', ') })}
          onPress={() => onCall(phone)}
        />
      )}
    />
  );
}

function EmptyMessage({ message, newClientPhone }: { message: string; newClientPhone?: string | null }) {
  const { t } = useTranslation('calls');
  return (
    <Column style={styles.empty}>
      <Text color="onSurfaceVariant" align="center">
        {message}
      </Text>
      {!!newClientPhone && (
        <Button
          compact
          variant="surface"
          icon="addPerson"
          label={t('dialer.addClient')}
          onPress={() => router.push({ pathname: '/client/new', params: { phone: newClientPhone } })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
});
