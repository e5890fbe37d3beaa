import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { Row } from '../../api/types';
import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { useIsCacheLoaded, useRefresh, useRow } from '../../state/hooks';
import { EmptyState, Screen, SkeletonList, type HeaderAction } from '../../ui';
import { getClientDisplayName } from '../clients/getClientDisplayName';
import { useCallBlocker, useStartCall } from '../call/useStartCall';
import { ClientStatusBanner } from '../clients/ClientStatusBanner';
import { Composer } from '../messaging/Composer';
import { PlaybackProvider } from './call/PlaybackProvider';
import { ReadMarker } from './ReadMarker';
import { Timeline } from './Timeline';

export function ThreadScreen() {
  const { clientId, itemId } = useLocalSearchParams<{ clientId: string; itemId?: string }>();
  const client = useRow('clients', clientId);
  return client ? <Thread key={client.id} client={client} targetItemId={itemId} /> : <MissingThread />;
}

function Thread({ client, targetItemId }: { client: Row<'clients'>; targetItemId?: string }) {
  const { t } = useTranslation(['thread', 'common']);
  const isCacheLoaded = useIsCacheLoaded();
  const startCall = useStartCall();
  const callBlocker = useCallBlocker();

  const editClient = () => router.push(`/client/${client.id}`);
  const editAction: HeaderAction = { icon: 'edit', label: t('editClient'), onPress: editClient };
  const callAction: HeaderAction = {
    icon: 'call',
    label: t('common:call'),
    disabled: callBlocker !== null,
    onPress: () => startCall({ clientId: client.id }),
  };

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      <Screen
        title={getClientDisplayName(client)}
        subtitle={client.name ? client.phones.map(formatPhoneNumber).join(' · ') : undefined}
        actions={client.phones.length > 0 ? [callAction, editAction] : [editAction]}
        onTitlePress={editClient}
      >
        <ClientStatusBanner client={client} />
        <PlaybackProvider>
          {isCacheLoaded ? (
            <Timeline key={targetItemId} clientId={client.id} targetItemId={targetItemId} />
          ) : (
            <SkeletonList />
          )}
        </PlaybackProvider>
        <Composer clientId={client.id} />
      </Screen>
      <ReadMarker client={client} />
    </KeyboardAvoidingView>
  );
}

/** A push can open a thread before the pull that brings its client has finished. */
function MissingThread() {
  const { t } = useTranslation(['thread', 'common']);
  const { isRefreshing, refresh } = useRefresh();
  const refreshOnMount = useEffectEvent(refresh);
  useEffect(() => void refreshOnMount(), []);
  return (
    <Screen title={t('title')}>
      {isRefreshing ? (
        <SkeletonList />
      ) : (
        <EmptyState
          icon="person"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('common:retry'), icon: 'retry', onPress: refresh }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
