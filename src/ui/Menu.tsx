import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { SectionHeader } from './ListRow';
import { Text } from './Text';
import { createStyles } from './theme';
import { spacing } from './tokens';
import { Touchable } from './Touchable';

export function MenuGroup({ title, footer, children }: { title?: string; footer?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View>
      {!!title && <SectionHeader title={title} />}
      {children}
      {!!footer && (
        <Text variant="caption" color="onSurfaceVariant" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

type MenuItemProps = {
  icon?: IconName;
  label: string;
  description?: string;
  value?: string;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  /** Replaces the chevron; pass null for none. */
  trailing?: ReactNode;
};

export function MenuItem({ icon, label, description, value, destructive, disabled, onPress, trailing }: MenuItemProps) {
  const styles = useStyles();
  const hasChevron = onPress && !destructive && trailing === undefined;
  const content = (
    <>
      {icon && <Icon name={icon} color={destructive ? 'error' : 'accent'} />}
      <View style={styles.texts}>
        <Text color={destructive ? 'error' : 'onSurface'} style={styles.label}>
          {label}
        </Text>
        {!!description && (
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
            {description}
          </Text>
        )}
      </View>
      {!!value && (
        <Text color="onSurfaceVariant" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron ? <Icon name="next" size={18} color="outline" /> : trailing}
    </>
  );
  return (
    <View style={styles.surface}>
      {onPress ? (
        <Touchable
          label={[label, description, value].filter(Boolean).join(', ')}
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.item}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.item}>{content}</View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  surface: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  item: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + 2,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1 },
  label: { fontSize: 16 },
  value: { maxWidth: '45%' },
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
}));
