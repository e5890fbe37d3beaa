import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findVisitsBetween, getEndTime, type Visit } from '../../domain/appointments';
import { findVisitsOnDay, getDay } from '../../domain/calendar';
import { selectBookedAppointments, type Appointment } from '../../state/appointments';
import { useAppSelector } from '../../state/hooks';
import { Banner, Column, Icon, Row, Text, useFormat } from '../../ui';
import { useClientName } from '../clients/useClientName';
import { formatVisitTime } from './appointmentText';

function VisitRow({ appointment, isOverlapping }: { appointment: Appointment; isOverlapping: boolean }) {
  const format = useFormat();
  const clientName = useClientName(appointment.clientId);
  const color = isOverlapping ? 'warning' : 'onSurface';
  return (
    <Row>
      <Text variant="bodyStrong" color={color} tabular>
        {formatVisitTime(format, appointment)}
      </Text>
      <Text color={color} numberOfLines={1} style={styles.name}>
        {clientName}
      </Text>
      {isOverlapping && <Icon name="warning" size={16} color="warning" />}
    </Row>
  );
}

/** Lists the other visits on the day of `visit`, and warns of those that it overlaps. */
export function SameDayVisits({ visit, excludedId }: { visit: Visit; excludedId?: string }) {
  const { t } = useTranslation('calendar');
  const { timeZone } = useFormat();
  const others = useAppSelector(selectBookedAppointments).filter(({ id }) => id !== excludedId);
  const startTime = Date.parse(visit.startAt);
  const overlapping = findVisitsBetween(others, startTime, getEndTime(visit));
  const listed = [...new Set([...findVisitsOnDay(others, getDay(startTime, timeZone)), ...overlapping])];
  return (
    <Column gap="sm">
      {overlapping.length > 0 && (
        <Banner rounded icon="warning" message={t('editor.overlap', { count: overlapping.length })} />
      )}
      <Text variant="caption" color="onSurfaceVariant">
        {t(listed.length > 0 ? 'editor.sameDay' : 'editor.noOtherVisits')}
      </Text>
      {listed.map((appointment) => (
        <VisitRow key={appointment.id} appointment={appointment} isOverlapping={overlapping.includes(appointment)} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
