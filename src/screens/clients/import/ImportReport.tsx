import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_PHONE_COUNT } from '../../../domain/clients';
import type { ImportPlan } from '../../../domain/contactImport';
import { Avatar, Button, Card, goBack, IconTile, ListRow, Screen, spacing, Text } from '../../../ui';

export function ImportReport({ plan: { added, skipped } }: { plan: ImportPlan }) {
  const { t } = useTranslation(['clients', 'common']);
  const remarks = [
    ...added
      .filter(({ omittedPhoneCount }) => omittedPhoneCount > 0)
      .map(({ candidate }) => ({ candidate, text: t('import.phonesOmitted', { count: MAX_PHONE_COUNT }) })),
    ...skipped.map(({ candidate, reason }) => ({
      candidate,
      text: t('import.skipped', { reason: t(`import.skipReasons.${reason}`) }),
    })),
  ];

  return (
    <Screen title={t('import.title')} footer={<Button label={t('common:done')} onPress={goBack} />}>
      <FlashList
        data={remarks}
        keyExtractor={({ candidate }) => candidate.id}
        ListHeaderComponent={
          <Card style={styles.summary}>
            <IconTile
              icon={added.length > 0 ? 'check' : 'info'}
              tone={added.length > 0 ? 'success' : 'warning'}
              size={56}
            />
            <Text role="heading" variant="title" align="center">
              {added.length > 0 ? t('import.addedCount', { count: added.length }) : t('import.noneAdded')}
            </Text>
            {skipped.length > 0 && (
              <Text color="onSurfaceVariant">{t('import.skippedCount', { count: skipped.length })}</Text>
            )}
          </Card>
        }
        renderItem={({ item: { candidate, text } }) => (
          <ListRow
            title={candidate.name || t('unnamed')}
            subtitle={text}
            subtitleLines={2}
            leading={<Avatar name={candidate.name} />}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', margin: spacing.md, paddingVertical: spacing.xl },
});
