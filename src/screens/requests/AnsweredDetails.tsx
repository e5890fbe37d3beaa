import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Row as StoredRow } from '../../api/types';
import { useRow } from '../../state/hooks';
import { useOutbox } from '../../state/useOutbox';
import { Button, Icon, Row, showToast, Text } from '../../ui';

const FIELDS = ['name', 'address', 'email'] as const;

export function AnsweredDetails({ request }: { request: StoredRow<'requests'> }) {
  const client = useRow('clients', request.clientId);
  const { answeredData, appliedFields } = request;
  if (!client || !answeredData) return null;
  return FIELDS.filter((field) => answeredData[field]).map((field) => (
    <AnsweredField
      key={field}
      client={client}
      field={field}
      value={answeredData[field]}
      wasApplied={appliedFields.includes(field)}
    />
  ));
}

interface AnsweredFieldProps {
  client: StoredRow<'clients'>;
  field: (typeof FIELDS)[number];
  value: string;
  wasApplied: boolean;
}

function AnsweredField({ client, field, value, wasApplied }: AnsweredFieldProps) {
  const { t } = useTranslation(['requests', 'common']);
  const outbox = useOutbox();
  const label = t(`fields.${field}`);
  const storedValue = client[field];
  const isProposal = !wasApplied && storedValue !== value;

  function applyProposal(): void {
    outbox.update('clients', client.id, { [field]: value });
    showToast({
      tone: 'success',
      message: t('clientUpdated'),
      action: { label: t('common:undo'), onPress: () => outbox.update('clients', client.id, { [field]: storedValue }) },
    });
  }

  return (
    <Row>
      <View style={styles.texts}>
        <Text variant="caption" color="onSurfaceVariant">
          {label}
        </Text>
        <Text selectable>{value}</Text>
        {isProposal && !!storedValue && (
          <Text variant="caption" color="warning">
            {t('storedValue', { value: storedValue })}
          </Text>
        )}
      </View>
      {isProposal && !client.isHiddenNumber && (
        <Button
          compact
          variant="tonal"
          label={t('apply')}
          accessibilityLabel={`${t('apply')}: ${label}`}
          onPress={applyProposal}
        />
      )}
      {!isProposal && (
        <Row gap="xs">
          <Icon name="check" size={14} color="success" />
          <Text variant="small" color="success">
            {t(wasApplied ? 'filledIn' : 'matches')}
          </Text>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
