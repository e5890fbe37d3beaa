import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Client } from '../../state/clients';
import { useClientRows } from '../../state/hooks';
import { Banner, Chip, createStyles, Row, spacing } from '../../ui';
import { useClientBlocking } from './useClientBlocking';

/** The strip at the top of a thread: it offers to name or block an unknown caller, or to unblock a blocked one. */
export function ClientStatusBanner({ client }: { client: Client }) {
  const { t } = useTranslation('clients');
  const styles = useStyles();
  const { confirmBlock, unblockClient } = useClientBlocking();
  const calls = useClientRows('calls', client.id);

  /** Opens the client form with the name from the latest call summary that has one. */
  function openClientForm(): void {
    const [latestCall] = calls
      .filter((call) => call.suggestedName)
      .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
    router.push({
      pathname: '/client/[clientId]',
      params: { clientId: client.id, name: latestCall?.suggestedName ?? '' },
    });
  }

  if (client.isBlocked) {
    return (
      <Banner
        tone="error"
        icon="block"
        message={t('block.banner')}
        action={{ label: t('block.unblock'), onPress: () => unblockClient(client) }}
      />
    );
  }
  if (client.name || client.isHiddenNumber) return null;
  return (
    <Row justify="center" wrap style={styles.strip}>
      <Chip tone="accent" icon="addPerson" label={t('addName')} onPress={openClientForm} />
      <Chip icon="block" label={t('block.action')} onPress={() => void confirmBlock(client)} />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  strip: {
    padding: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
