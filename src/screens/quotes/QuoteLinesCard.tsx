import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../state/hooks';
import type { QuoteLine } from '../../state/quotes';
import { Button, Card, FieldError, spacing, Text } from '../../ui';
import { LineSheet } from './LineSheet';
import { MAX_DESCRIPTION_LENGTH, MAX_LINE_COUNT } from './quoteForms';
import { QuoteLineRow } from './QuoteLineRow';

interface QuoteLinesCardProps {
  lines: QuoteLine[];
  /** Opens the first line at once, with this description. */
  firstDescription?: string;
  error?: string;
  onChange: (lines: QuoteLine[]) => void;
}

export function QuoteLinesCard({ lines, firstDescription = '', error, onChange }: QuoteLinesCardProps) {
  const { t } = useTranslation(['quotes', 'common']);
  const { defaultVatRateBps } = useAccount();
  // `lines.length` is the index of a new line.
  const [editedIndex, setEditedIndex] = useState(firstDescription && lines.length === 0 ? 0 : null);
  const newLine = {
    description: lines.length === 0 ? firstDescription.slice(0, MAX_DESCRIPTION_LENGTH) : '',
    quantityMilli: 1000,
    vatRateBps: defaultVatRateBps,
  };

  function replaceLine(index: number, ...replacement: QuoteLine[]): void {
    onChange([...lines.slice(0, index), ...replacement, ...lines.slice(index + 1)]);
    setEditedIndex(null);
  }

  return (
    <Card title={t('lines')} style={styles.card}>
      <View>
        {lines.map((line, index) => (
          <QuoteLineRow key={index} line={line} onPress={() => setEditedIndex(index)} />
        ))}
        {lines.length === 0 && !error && (
          <Text color="onSurfaceVariant" style={styles.hint}>
            {t('editor.linesHint')}
          </Text>
        )}
        <FieldError message={error} />
        {lines.length < MAX_LINE_COUNT ? (
          <Button
            variant="text"
            icon="addCircle"
            label={t('common:add')}
            accessibilityLabel={t('editor.addLine')}
            style={styles.addButton}
            onPress={() => setEditedIndex(lines.length)}
          />
        ) : (
          <Text variant="caption" color="onSurfaceVariant" style={styles.hint}>
            {t('editor.lineLimit', { max: MAX_LINE_COUNT })}
          </Text>
        )}
      </View>
      {editedIndex !== null && (
        <LineSheet
          line={lines[editedIndex] ?? newLine}
          onSave={(line) => replaceLine(editedIndex, line)}
          onDelete={editedIndex < lines.length ? () => replaceLine(editedIndex) : undefined}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  hint: { paddingVertical: spacing.sm },
  addButton: { justifyContent: 'flex-start', paddingHorizontal: 0 },
});
