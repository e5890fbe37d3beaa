import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getEndTime } from '../../domain/appointments';
import { findVisitsOnDay, getDay } from '../../domain/calendar';
import { joinDetails } from '../../domain/text';
import { selectScheduledAppointments, type Appointment } from '../../state/appointments';
import { useAppSelector } from '../../state/hooks';
import { Button, Card, IconTile, spacing, Text, Touchable, useFormat, useNow } from '../../ui';
import { useClientName } from '../clients/useClientName';
import { useAppointmentDrafts } from './useAppointmentDrafts';

function AppointmentCard({ appointment, hasStarted }: { appointment: Appointment; hasStarted: boolean }) {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const clientName = useClientName(appointment.clientId);
  const { draftOnMyWay } = useAppointmentDrafts();
  return (
    <Card style={styles.card}>
      <Touchable
        hitSlop={spacing.md}
        style={styles.summary}
        onPress={() => router.push(`/appointment/${appointment.id}`)}
      >
        <IconTile icon="appointment" />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={1} tabular>
            {joinDetails(format.time(appointment.startAt), clientName)}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {joinDetails(
              t(hasStarted ? 'currentAppointment' : 'nextAppointment'),
              appointment.address || appointment.note || t('appointment'),
            )}
          </Text>
        </View>
      </Touchable>
      <Button compact variant="tonal" label={t('onMyWay.action')} onPress={() => draftOnMyWay(appointment.clientId)} />
    </Card>
  );
}

/** Shows today's first scheduled visit that has not ended, or nothing. */
export function NextAppointmentCard() {
  const { timeZone } = useFormat();
  const now = useNow();
  const appointments = useAppSelector(selectScheduledAppointments);
  const appointment = findVisitsOnDay(appointments, getDay(now, timeZone)).find((visit) => getEndTime(visit) > now);
  if (!appointment) return null;
  return <AppointmentCard appointment={appointment} hasStarted={Date.parse(appointment.startAt) <= now} />;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, margin: spacing.md, padding: spacing.md },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
