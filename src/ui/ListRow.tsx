import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from './Badge';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Row } from './layout';
import { Text } from './Text';
import { createStyles } from './theme';
import { spacing, TOUCH_TARGET, type ColorName } from './tokens';
import { Touchable } from './Touchable';

type ListRowProps = {
  title: string;
  subtitle?: string;
  subtitleIcon?: IconName;
  subtitleColor?: ColorName;
  leading?: ReactNode;
  meta?: string;
  metaColor?: ColorName;
  badgeCount?: number;
  /** Rendered outside the row's touch target, so it may be a control. */
  trailing?: ReactNode;
  emphasized?: boolean;
  titleLines?: number;
  subtitleLines?: number;
  label?: string;
  onPress?: () => void;
  onLongPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  subtitleIcon,
  subtitleColor = 'onSurfaceVariant',
  leading,
  meta,
  metaColor = 'onSurfaceVariant',
  badgeCount = 0,
  trailing,
  emphasized,
  titleLines = 1,
  subtitleLines = 1,
  label,
  onPress,
  onLongPress,
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Row>
          <Text variant="headline" numberOfLines={titleLines} style={[styles.fill, emphasized && styles.emphasized]}>
            {title}
          </Text>
          {!!meta && (
            <Text variant="caption" color={metaColor} tabular>
              {meta}
            </Text>
          )}
        </Row>
        {(!!subtitle || badgeCount > 0) && (
          <Row style={styles.subtitle}>
            {subtitleIcon && <Icon name={subtitleIcon} size={15} color={subtitleColor} />}
            <Text color={subtitleColor} numberOfLines={subtitleLines} style={styles.fill}>
              {subtitle}
            </Text>
            <Badge count={badgeCount} />
          </Row>
        )}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress || onLongPress ? (
        <Touchable label={label} onPress={onPress} onLongPress={onLongPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

export function SectionHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.sectionHeader]}>
      <Text role="heading" variant="heading" color="accent" style={styles.fill}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  content: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, gap: 1 },
  subtitle: { gap: 6 },
  fill: { flex: 1 },
  emphasized: { fontWeight: '700' },
  trailing: { marginLeft: -spacing.xs, paddingRight: spacing.lg },
  sectionHeader: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
}));
