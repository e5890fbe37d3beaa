import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Row } from '../../api/types';
import { formatPhoneNumber, parsePhoneNumber } from '../../domain/phoneNumbers';
import { createSearchMatcher } from '../../domain/search';
import { joinDetails } from '../../domain/text';
import { getClientNumber, selectRecentCalls } from '../../state/calls/selectors';
import { selectPhoneEntries } from '../../state/clients';
import { useAppSelector, useIsCacheLoaded, useRow } from '../../state/hooks';
import {
  Avatar,
  Button,
  Column,
  ListRow,
  MIN_LIST_ROW_HEIGHT,
  radii,
  SectionHeader,
  SkeletonList,
  spacing,
  Text,
  useFormat,
} from '../../ui';
import { useResultLimit } from '../common/useResultLimit';
import { useSearchListProps } from '../common/useSearchListProps';

const CALL_ICONS = { incoming: 'callIncoming', outgoing: 'callOutgoing', missed: 'callMissed' } as const;

type CallHandler = (phoneNumber: string) => void;
/** `call` is the latest call of a recent number. */
type Suggestion = { clientId: string | null; phone: string; call?: Row<'calls'> };

/** The recent calls, or the matches of `dialString`. They share one list, so that a digit reuses the mounted rows. */
export function DialerSuggestions({ dialString, onCall }: { dialString: string; onCall: CallHandler }) {
  const { t } = useTranslation('calls');
  const listRef = useRef<FlashListRef<Suggestion>>(null);
  const searchListProps = useSearchListProps(listRef, dialString);
  const { limit, limitedListProps } = useResultLimit(dialString);
  const isCacheLoaded = useIsCacheLoaded();
  const recentCalls = useAppSelector(selectRecentCalls);
  const phoneEntries = useAppSelector(selectPhoneEntries);

  function listSuggestions(): Suggestion[] {
    if (!dialString)
      return recentCalls.map((call) => ({ clientId: call.clientId, phone: getClientNumber(call), call }));
    const isMatch = createSearchMatcher(dialString);
    return phoneEntries.filter(({ phone }) => isMatch(phone));
  }

  const suggestions = listSuggestions();
  if (!dialString && !isCacheLoaded) return <SkeletonList rowCount={3} />;
  if (suggestions.length === 0) {
    const message = t(dialString ? 'dialer.noMatches' : 'dialer.noRecent');
    return <EmptyMessage message={message} newClientPhone={parsePhoneNumber(dialString)} />;
  }
  return (
    <FlashList
      ref={listRef}
      data={suggestions.slice(0, limit)}
      keyExtractor={({ phone }) => phone}
      renderItem={({ item }) => <SuggestionRow suggestion={item} onCall={onCall} />}
      {...searchListProps}
      // The dial pad leaves room for few rows, and a digit renders every mounted row again.
      drawDistance={MIN_LIST_ROW_HEIGHT / 2}
      {...(suggestions.length > limit && limitedListProps)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<SectionHeader title={t(dialString ? 'dialer.matches' : 'dialer.recent')} />}
    />
  );
}

function SuggestionRow({ suggestion, onCall }: { suggestion: Suggestion; onCall: CallHandler }) {
  const { t } = useTranslation('calls');
  const format = useFormat();
  const { clientId, phone, call } = suggestion;
  const name = useRow('clients', clientId)?.name;
  const numberLabel = formatPhoneNumber(phone);
  const title = name || numberLabel;

  function describeMatch() {
    const label = t('dialer.callClient', { name: name ? `${name}, ${numberLabel}` : numberLabel });
    return { subtitle: name && numberLabel, label };
  }

  function describeCall({ direction, status, startedAt }: Row<'calls'>) {
    const directionKind = direction === 'in' ? 'incoming' : 'outgoing';
    const kind = status === 'missed' ? 'missed' : directionKind;
    const subtitle = joinDetails(t(`dialer.${kind}`), name && numberLabel);
    const time = format.listTime(startedAt);
    return {
      subtitle,
      subtitleIcon: CALL_ICONS[kind],
      subtitleColor: kind === 'missed' ? 'error' : undefined,
      meta: time,
      label: `${t('dialer.callClient', { name: title })}, ${time}, ${subtitle}`,
    } as const;
  }

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={title}
      {...(call ? describeCall(call) : describeMatch())}
      onPress={() => onCall(phone)}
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
  // The last row scrolls clear of the dial pad's rounded corners.
  content: { paddingBottom: radii.sheet },
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
});
