import { StyleSheet } from 'react-native';

import { Icon, Row, Text, type IconName } from '../../ui';

export function DetailRow({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} size={20} color="accent" />
      <Text selectable style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
