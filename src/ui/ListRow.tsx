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

const LEADING_SIZE = 44;
/** The height of a row with an avatar. */
export const MIN_LIST_ROW_HEIGHT = LEADING_SIZE + 2 * spacing.md;

type ListRowProps = {
  title: string;
  /** A short line above the title. */
  overline?: string;
  overlineColor?: ColorName;
  subtitle?: string;
  subtitleIcon?: IconName;
  subtitleColor?: ColorName;
  /** An avatar or icon tile of at most 44 points. */
  leading?: ReactNode;
  meta?: string;
  metaColor?: ColorName;
  badgeCount?: number;
  /** Rendered outside the row's touch target, so it may be a control. */
  trailing?: ReactNode;
  emphasized?: boolean;
  subtitleLines?: number;
  /** Must contain `title`, `meta` and `subtitle` in that order, so that voice control finds the row. */
  label?: string;
  onPress?: () => void;
};

export function ListRow({
  title,
  overline,
  overlineColor,
  subtitle,
  subtitleIcon,
  subtitleColor = 'onSurfaceVariant',
  leading,
  meta,
  metaColor = 'onSurfaceVariant',
  badgeCount = 0,
  trailing,
  emphasized,
  subtitleLines = 1,
  label,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const contentStyle = [styles.content, !!leading && styles.indented];
  const content = (
    <>
      {!!overline && (
        <Text variant="captionStrong" color={overlineColor}>
          {overline}
        </Text>
      )}
      <Row>
        <Text variant="headline" numberOfLines={1} style={[styles.fill, emphasized && styles.emphasized]}>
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
          {badgeCount > 0 && <Badge count={badgeCount} />}
        </Row>
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {!!leading && <View style={styles.leading}>{leading}</View>}
      {onPress ? (
        <Touchable label={label} onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

export function SectionHeader({ title }: { title: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.sectionHeader]}>
      <Text role="heading" variant="heading" color="accent" style={styles.fill}>
        {title}
      </Text>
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
    justifyContent: 'center',
    gap: 1,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  // Positioned under the touch target instead of inside it, so that an avatar's initials are not part of its label.
  leading: { position: 'absolute', left: spacing.lg, width: LEADING_SIZE, alignItems: 'center' },
  indented: { minHeight: MIN_LIST_ROW_HEIGHT, paddingLeft: spacing.lg + LEADING_SIZE + spacing.md },
  subtitle: { gap: 6 },
  fill: { flex: 1 },
  emphasized: { fontWeight: '700' },
  trailing: { marginLeft: -spacing.xs, paddingRight: spacing.lg },
  sectionHeader: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
}));
