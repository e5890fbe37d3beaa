import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, IconTile, Row, spacing, Text, type IconName } from '../../ui';

type NotSavedCardProps = { icon: IconName; title: string; subject?: string; actions: ReactNode; children: ReactNode };

export function NotSavedCard({ icon, title, subject, actions, children }: NotSavedCardProps) {
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon={icon} />
        <Column gap="xs" style={styles.fill}>
          <Text variant="bodyStrong">{title}</Text>
          {!!subject && (
            <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
              {subject}
            </Text>
          )}
        </Column>
        {actions}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, marginHorizontal: spacing.md },
  fill: { flex: 1 },
});
