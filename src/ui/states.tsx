import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { Button } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Column, Row } from './layout';
import { Text } from './Text';
import { createStyles } from './theme';
import { radii, spacing } from './tokens';

/** Below this window height, divided by the font scale, the text and the action need the icon's space. */
const MIN_HEIGHT_FOR_ICON = 540;

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => void; disabled?: boolean };
};

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.emptyState}>
      {height / fontScale >= MIN_HEIGHT_FOR_ICON && (
        <View style={styles.circle}>
          <Icon name={icon} size={44} color="accent" />
        </View>
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {!!message && (
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      )}
      {action && <Button variant="surface" style={styles.action} {...action} />}
    </View>
  );
}

export function ErrorState({ title, message, onRetry }: { title?: string; message?: string; onRetry: () => void }) {
  const { t } = useTranslation(['common', 'errors']);
  return (
    <EmptyState
      icon="error"
      title={title ?? t('loadFailed')}
      message={message ?? t('errors:generic')}
      action={{ label: t('retry'), icon: 'retry', onPress: onRetry }}
    />
  );
}

const pulse: CSSAnimationProperties = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

export function Skeleton({
  width,
  height,
  radius = radii.control,
}: {
  width?: DimensionValue;
  height: number;
  radius?: number;
}) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[styles.skeleton, { width, height, borderRadius: radius }, !isMotionReduced && pulse]} />
  );
}

export function SkeletonList({ rowCount = 8 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeletonList}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.skeletonRow}>
          <Skeleton width={44} height={44} radius={radii.pill} />
          <Column gap="sm" style={styles.fill}>
            <Skeleton width="50%" height={14} />
            <Skeleton width="80%" height={12} />
          </Column>
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  emptyState: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  circle: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  action: { minWidth: 140, marginTop: spacing.sm },
  skeleton: { backgroundColor: colors.divider },
  skeletonList: { flexShrink: 1, overflow: 'hidden', backgroundColor: colors.surface },
  skeletonRow: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  fill: { flex: 1 },
}));
