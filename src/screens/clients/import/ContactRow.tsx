import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportCandidate, SkipReason } from '../../../domain/contactImport';
import { formatPhoneNumber } from '../../../domain/phoneNumbers';
import { Avatar, createStyles, Icon, spacing, Text, Touchable } from '../../../ui';

type ContactRowProps = {
  candidate: ImportCandidate;
  skipReason: SkipReason | null;
  isSelected: boolean;
  onToggle: (contactId: string) => void;
};

export const ContactRow = memo(function ContactRow({ candidate, skipReason, isSelected, onToggle }: ContactRowProps) {
  const { t } = useTranslation('clients');
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={() => onToggle(candidate.id)} style={styles.row}>
      <Avatar name={candidate.name} />
      <View style={styles.texts}>
        <Text variant="headline" numberOfLines={1}>
          {candidate.name || t('unnamed')}
        </Text>
        <Text color={skipReason === 'alreadyClient' ? 'success' : 'onSurfaceVariant'} numberOfLines={1}>
          {skipReason ? t(`import.skipReasons.${skipReason}`) : candidate.phones.map(formatPhoneNumber).join(', ')}
        </Text>
      </View>
      <Icon name={isSelected ? 'done' : 'checkboxEmpty'} size={28} color={isSelected ? 'accent' : 'outline'} />
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
