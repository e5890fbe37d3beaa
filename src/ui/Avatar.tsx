import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { useColors } from './theme';
import { radii } from './tokens';

/** Returns the first letters of up to two words, without accents, which Greek capitals drop. */
export function getInitials(name: string): string {
  const words =
    name
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .match(/\p{L}+/gu) ?? [];
  return words
    .slice(0, 2)
    .map((word) => word.charAt(0).toUpperCase())
    .join('');
}

type AvatarProps = { name?: string | null; icon?: IconName; size?: number; onDark?: boolean };

export function Avatar({ name, icon, size = 44, onDark }: AvatarProps) {
  const colors = useColors();
  const initials = icon ? '' : getInitials(name ?? '');
  const color = onDark ? 'onPrimary' : 'accent';
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: onDark ? colors.callSurface : colors.accentContainer },
      ]}
    >
      {initials ? (
        <Text
          variant="heading"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: size * 0.37, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name={icon ?? 'person'} size={size * 0.46} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
