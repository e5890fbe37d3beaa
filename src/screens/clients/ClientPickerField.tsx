import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRow } from '../../state/hooks';
import { IconButton, Row, SelectField } from '../../ui';
import { ClientPicker } from './ClientPicker';
import { getClientDisplayName } from './getClientDisplayName';

type ClientPickerFieldProps = {
  label: string;
  clientId: string | null | undefined;
  onChange: (clientId: string | null) => void;
  /** Adds a button that clears the selection. */
  isOptional?: boolean;
  error?: string;
};

export function ClientPickerField({ label, clientId, onChange, isOptional, error }: ClientPickerFieldProps) {
  const { t } = useTranslation(['clients', 'common']);
  const client = useRow('clients', clientId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <Row align="flex-end">
      <SelectField
        label={label}
        value={client && getClientDisplayName(client)}
        placeholder={isOptional ? t('common:optional') : t('picker.title')}
        error={error}
        onPress={() => setIsPickerVisible(true)}
        style={styles.field}
      />
      {isOptional && client && (
        <IconButton icon="clear" tone="neutral" size={48} label={t('picker.clear')} onPress={() => onChange(null)} />
      )}
      <ClientPicker
        visible={isPickerVisible}
        onSelect={({ id }) => onChange(id)}
        onClose={() => setIsPickerVisible(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
