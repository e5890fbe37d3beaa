import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';

import { glyphs, type IconName } from './icons';
import { useColors } from './theme';
import { getToneColors, type ColorName, type Tone } from './tokens';

type IconProps = { name: IconName; size?: number; color?: ColorName; style?: StyleProp<TextStyle> };

/** Hidden from screen readers: the adjacent text or the enclosing control carries the label. */
export const Icon = memo(function Icon({ name, size = 22, color = 'onSurfaceVariant', style }: IconProps) {
  const colors = useColors();
  return <Ionicons aria-hidden name={glyphs[name]} size={size} color={colors[color]} style={style} />;
});

type IconTileProps = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'accent', size = 36 }: IconTileProps) {
  const colors = useColors();
  const { foreground, container } = getToneColors(tone);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor: colors[container] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
