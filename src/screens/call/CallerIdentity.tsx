import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPhoneNumber } from '../../domain/phoneNumbers';
import type { ActiveCall } from '../../state/calls/activeCallSlice';
import { useRow } from '../../state/hooks';
import { Avatar, createStyles, radii, Row, spacing, Text } from '../../ui';
import { ElapsedTime, useCallStatusLabel } from './CallStatus';

/** `avatarSize` 0 leaves the avatar out. */
export function CallerIdentity({ call, avatarSize }: { call: ActiveCall; avatarSize: number }) {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const statusLabel = useCallStatusLabel(call);
  const client = useRow('clients', call.clientId);
  const name = client?.name || call.displayName;
  const numberLabel = formatPhoneNumber(call.phoneNumber);
  const isWithheld = call.phoneNumber === '';
  const isUnnamed = name === numberLabel;
  const isConnected = call.phase === 'connected';

  return (
    <View style={styles.identity}>
      {avatarSize > 0 && (
        <View style={styles.avatar}>
          <Avatar name={name} icon={isWithheld ? 'hiddenNumber' : undefined} size={avatarSize} onDark />
        </View>
      )}
      <Text role="heading" variant="largeTitle" color="onPrimary" align="center" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      {!isWithheld && (isUnnamed ? call.outcome !== 'refused' : !isConnected) && (
        <Text variant="bodyLarge" color="onPrimaryVariant" tabular>
          {isUnnamed ? t('newClient') : numberLabel}
        </Text>
      )}
      <Row justify="center" wrap style={styles.status}>
        <View aria-live="polite" style={styles.pill}>
          {isConnected && call.isRecording && !call.isHeld && <View style={styles.recordingDot} />}
          <Text color="onPrimary">{statusLabel}</Text>
        </View>
        {isConnected && call.connectedAt !== null && <ElapsedTime since={call.connectedAt} />}
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  identity: { alignItems: 'center', gap: spacing.xs },
  avatar: { marginBottom: spacing.md },
  name: { fontSize: 30, lineHeight: 36 },
  status: { marginTop: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.callSurface,
  },
  recordingDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.callRecording },
}));
