import { Icon, Row, Text } from '../../../ui';

export function AddedLabel({ label }: { label: string }) {
  return (
    <Row gap="xs">
      <Icon name="check" size={16} color="success" />
      <Text variant="captionStrong" color="success">
        {label}
      </Text>
    </Row>
  );
}
