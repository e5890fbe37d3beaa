import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconTile } from './Icon';
import type { IconName } from './icons';
import { Row } from './layout';
import { Text } from './Text';
import { createStyles } from './theme';
import { radii, shadows, spacing, type ColorName, type Tone } from './tokens';
import { Touchable } from './Touchable';

type Direction = 'in' | 'out';

type BubbleProps = {
  direction: Direction;
  variant?: 'filled' | 'scheduled';
  text: ReactNode;
  meta?: string;
  metaIcon?: IconName;
  failed?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Rendered under the bubble. */
  children?: ReactNode;
};

export function Bubble({
  direction,
  variant = 'filled',
  text,
  meta,
  metaIcon,
  failed,
  onPress,
  onLongPress,
  children,
}: BubbleProps) {
  const styles = useStyles();
  const isOnPrimary = direction === 'out' && variant === 'filled' && !failed;
  const secondaryColor = isOnPrimary ? 'onPrimaryVariant' : 'onSurfaceVariant';
  const metaColor = failed ? 'error' : secondaryColor;
  const style = [
    styles.bubble,
    styles[`${direction}Corner`],
    isOnPrimary && styles.primary,
    variant === 'scheduled' && styles.scheduled,
    failed && styles.failed,
  ];
  const content = (
    <>
      <Text color={isOnPrimary ? 'onPrimary' : 'onSurface'}>{text}</Text>
      {!!meta && (
        <Row gap="xs" justify="flex-end">
          <Text variant="small" color={metaColor} tabular style={styles.shrink}>
            {meta}
          </Text>
          {metaIcon && <Icon name={metaIcon} size={14} color={metaColor} />}
        </Row>
      )}
    </>
  );
  return (
    <View style={[styles.line, styles[direction]]}>
      {onPress || onLongPress ? (
        <Touchable role={onPress ? 'button' : 'none'} onPress={onPress} onLongPress={onLongPress} style={style}>
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {children}
    </View>
  );
}

type CardBubbleProps = {
  direction: Direction;
  icon: IconName;
  tone?: Tone;
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  trailing?: ReactNode;
  /** Applies to the icon and titles only, so `trailing` and `children` may hold controls. */
  onPress?: () => void;
  children?: ReactNode;
};

export function CardBubble({
  direction,
  icon,
  tone,
  title,
  titleColor,
  subtitle,
  trailing,
  onPress,
  children,
}: CardBubbleProps) {
  const styles = useStyles();
  const heading = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.titles}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="onSurfaceVariant" tabular>
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <View style={[styles.line, styles[direction]]}>
      <View style={[styles.bubble, styles.card, styles[`${direction}Corner`]]}>
        <Row>
          {onPress ? (
            <Touchable hitSlop={spacing.sm} onPress={() => onPress()} style={styles.heading}>
              {heading}
            </Touchable>
          ) : (
            <View style={styles.heading}>{heading}</View>
          )}
          {trailing}
        </Row>
        {children}
      </View>
    </View>
  );
}

export function DaySeparator({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <Text role="heading" variant="caption" color="onSurfaceVariant" align="center" style={styles.separator}>
      {label}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  line: { gap: spacing.xs, paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
  in: { alignItems: 'flex-start' },
  out: { alignItems: 'flex-end' },
  inCorner: { borderBottomLeftRadius: 5 },
  outCorner: { borderBottomRightRadius: 5 },
  bubble: {
    maxWidth: '84%',
    gap: 2,
    paddingVertical: spacing.sm + 2,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.bubble,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  primary: { backgroundColor: colors.primary },
  scheduled: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.background,
    boxShadow: 'none',
  },
  failed: { backgroundColor: colors.errorContainer },
  card: { width: '90%', maxWidth: 380, gap: spacing.sm + 2, paddingVertical: spacing.md },
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  shrink: { flexShrink: 1 },
  separator: { paddingTop: spacing.md, paddingBottom: spacing.xs },
}));
