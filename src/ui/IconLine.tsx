import { StyleSheet } from 'react-native';

import { IconTile } from './Icon';
import type { IconName } from './icons';
import { Row } from './layout';
import { Text } from './Text';
import type { Tone } from './tokens';

/** One item of a bulleted list whose bullets are icons. */
export function IconLine({ icon, tone, text }: { icon: IconName; tone?: Tone; text: string }) {
  return (
    <Row gap="md">
      <IconTile icon={icon} tone={tone} />
      <Text style={styles.text}>{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
