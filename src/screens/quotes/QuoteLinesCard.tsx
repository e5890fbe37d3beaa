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
  /** The line whose sheet is open; `lines.length` is the index of a new line. */
  editedIndex: number | null;
  /** Prefills the first line. */
  firstDescription?: string;
  error?: string;
  onChange: (lines: QuoteLine[]) => void;
  onEditedIndexChange: (index: number | null) => void;
}

export function QuoteLinesCard({
  lines,
  editedIndex,
  firstDescription = '',
  error,
  onChange,
  onEditedIndexChange,
}: QuoteLinesCardProps) {
  const { t } = useTranslation(['quotes', 'common']);
  const { defaultVatRateBps } = useAccount();
  const newLine = {
    description: lines.length === 0 ? firstDescription.slice(0, MAX_DESCRIPTION_LENGTH) : '',
    quantityMilli: 1000,
    vatRateBps: defaultVatRateBps,
  };

  function replaceLine(index: number, ...replacement: QuoteLine[]): void {
    onChange([...lines.slice(0, index), ...replacement, ...lines.slice(index + 1)]);
    onEditedIndexChange(null);
  }

  return (
    <Card title={t('lines')} style={styles.card}>
      <View>
        {lines.map((line, index) => (
          <QuoteLineRow key={index} line={line} onPress={() => onEditedIndexChange(index)} />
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
            onPress={() => onEditedIndexChange(lines.length)}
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
          onClose={() => onEditedIndexChange(null)}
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
