import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { selectBlockedClients } from '../../state/clients';
import { useAppSelector } from '../../state/hooks';
import { Avatar, Button, EmptyState, ListRow, Screen, spacing, Text } from '../../ui';
import { BlockNumberSheet } from './BlockNumberSheet';
import { getClientDisplayName } from './getClientDisplayName';
import { useClientBlocking } from './useClientBlocking';

export function BlockedNumbersScreen() {
  const { t } = useTranslation('clients');
  const clients = useAppSelector(selectBlockedClients);
  const { unblockClient } = useClientBlocking();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen
      title={t('block.title')}
      footer={<Button variant="tonal" icon="block" label={t('block.addNumber')} onPress={() => setIsSheetOpen(true)} />}
    >
      {clients.length === 0 ? (
        <EmptyState icon="block" title={t('block.emptyTitle')} message={t('block.help')} />
      ) : (
        <FlashList
          data={clients}
          keyExtractor={(client) => client.id}
          renderItem={({ item: client }) => (
            <ListRow
              title={getClientDisplayName(client)}
              subtitle={client.name && client.phones.map(formatPhoneNumber).join(', ')}
              leading={<Avatar icon="block" />}
              trailing={
                <Button
                  variant="tonal"
                  compact
                  label={t('block.unblockShort')}
                  accessibilityLabel={`${t('block.unblock')}: ${getClientDisplayName(client)}`}
                  onPress={() => unblockClient(client)}
                />
              }
            />
          )}
          ListFooterComponent={
            <Text variant="caption" color="onSurfaceVariant" style={styles.help}>
              {t('block.help')}
            </Text>
          }
        />
      )}
      {isSheetOpen && <BlockNumberSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ help: { padding: spacing.lg } });
