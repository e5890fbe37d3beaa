import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { useServices } from '../../services/context';
import { useAccount } from '../../state/hooks';
import { Button, Card, IconTile, Row, spacing, Text } from '../../ui';
import { useCopyText } from '../common/useCopyText';

export function BusinessNumberCard() {
  const { t } = useTranslation(['settings', 'common']);
  const { shareSheet } = useServices();
  const copyText = useCopyText();
  const { businessName, businessNumber } = useAccount();

  if (!businessNumber) {
    return (
      <Card style={styles.card}>
        <IconTile icon="pending" tone="warning" size={56} />
        <Text variant="title" align="center">
          {t('number.pendingTitle')}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {t('number.pendingHelp')}
        </Text>
      </Card>
    );
  }

  const number = formatPhoneNumber(businessNumber);
  return (
    <Card style={styles.card}>
      <IconTile icon="call" tone="success" size={56} />
      <Text color="onSurfaceVariant">{t('number.label')}</Text>
      <Text
        variant="display"
        tabular
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1}
        style={styles.number}
      >
        {number}
      </Text>
      <Row wrap style={styles.actions}>
        <Button grow variant="tonal" icon="copy" label={t('common:copy')} onPress={() => copyText(number)} />
        <Button
          grow
          variant="tonal"
          icon="share"
          label={t('common:share')}
          onPress={() => shareSheet.shareText(`${businessName}: ${number}`)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: spacing.xl },
  number: { marginTop: -spacing.sm },
  actions: { alignSelf: 'stretch' },
});
