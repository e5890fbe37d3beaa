import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { joinDetails } from '../../domain/text';
import type { Appointment } from '../../state/appointments';
import { useIsPending } from '../../state/hooks';
import { getToneColors, Icon, radii, Row, spacing, Text, Touchable, useColors, typography, useFormat } from '../../ui';
import { formatVisitTime, STATUS_TONES } from '../appointments/appointmentText';
import { useClientName } from '../clients/useClientName';

interface VisitBlockProps {
  appointment: Appointment;
  /** The lines of time and details that fit under the name. */
  detailLineCount: number;
  style?: StyleProp<ViewStyle>;
}

const MAX_FONT_SCALE = 1.3;
const VERTICAL_INSET = 12;

/** Returns how many detail lines fit under the name in a block of `height` points. */
export function countDetailLines(height: number, fontScale: number): number {
  const textHeight = (height - VERTICAL_INSET) / Math.min(fontScale, MAX_FONT_SCALE);
  return Math.floor((textHeight - typography.bodyStrong.lineHeight) / typography.caption.lineHeight);
}

export function VisitBlock({ appointment, detailLineCount, style }: VisitBlockProps) {
  const { t } = useTranslation(['calendar', 'common']);
  const format = useFormat();
  const colors = useColors();
  const clientName = useClientName(appointment.clientId);
  const isPending = useIsPending(appointment.id);
  const { foreground, container } = getToneColors(STATUS_TONES[appointment.status]);
  const details =
    appointment.status === 'done'
      ? joinDetails(formatVisitTime(format, appointment), t('status.done'))
      : joinDetails(formatVisitTime(format, appointment), appointment.address, appointment.note);
  return (
    <Touchable
      label={joinDetails(clientName, details, isPending && t('common:pendingSync'))}
      hitSlop={{ top: 6, bottom: 6 }}
      onPress={() => router.push(`/appointment/${appointment.id}`)}
      style={[styles.block, { backgroundColor: colors[container], borderLeftColor: colors[foreground] }, style]}
    >
      <Row gap="xs">
        <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.name}>
          {clientName}
        </Text>
        {appointment.status === 'done' && <Icon name="done" size={16} color={foreground} />}
        {isPending && <Icon name="pending" size={16} color="warning" />}
      </Row>
      {detailLineCount > 0 && (
        <Text
          variant="caption"
          color={foreground}
          numberOfLines={detailLineCount}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          tabular
        >
          {details}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    overflow: 'hidden',
    paddingVertical: 6,
    paddingHorizontal: spacing.sm + 2,
    borderLeftWidth: 4,
    borderRadius: radii.control,
  },
  name: { flex: 1 },
});
