import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, TextInput, View } from 'react-native';

import { MAX_CLIENT_FIELD_LENGTHS } from '../../domain/clientDetails';
import { createStyles, spacing, useColors } from '../../ui';

const MAX_VISIBLE_LINE_COUNT = 5;

type MessageInputProps = { value: string; onChangeText: (text: string) => void };

export function MessageInput({ value, onChangeText }: MessageInputProps) {
  const { t } = useTranslation('messaging');
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.box}>
      {/* An invisible copy sets the height, so that the box also follows text that was not typed. */}
      <Text aria-hidden numberOfLines={MAX_VISIBLE_LINE_COUNT} style={[styles.text, styles.invisible]}>
        {`${value} `}
      </Text>
      <TextInput
        multiline
        aria-label={t('composer.message')}
        placeholder={t('composer.message')}
        placeholderTextColor={colors.onSurfaceVariant}
        // It is far above the SMS limit, so that a pasted text can be shortened by hand.
        maxLength={MAX_CLIENT_FIELD_LENGTHS.messageDraft}
        value={value}
        onChangeText={onChangeText}
        style={[StyleSheet.absoluteFill, styles.text, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: { flex: 1, overflow: 'hidden', borderWidth: 1, borderColor: colors.outline, borderRadius: 22 },
  text: { paddingTop: 10, paddingBottom: 10, paddingHorizontal: spacing.lg, fontSize: 16, lineHeight: 22 },
  invisible: { opacity: 0 },
  input: { color: colors.onSurface, textAlignVertical: 'top', outlineStyle: 'solid', outlineWidth: 0 },
}));
