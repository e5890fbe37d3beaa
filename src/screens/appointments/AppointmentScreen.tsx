import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Row as StoredRow } from '../../api/types';
import { getSmsPhone } from '../../domain/clients';
import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { joinDetails } from '../../domain/text';
import type { Appointment } from '../../state/appointments';
import { useIsPending, useRow } from '../../state/hooks';
import { useOutbox } from '../../state/useOutbox';
import {
  Button,
  Card,
  Divider,
  goBack,
  haptics,
  MenuGroup,
  MenuItem,
  Row,
  Screen,
  spacing,
  StatusChip,
  Text,
  useDialogs,
  useFormat,
} from '../../ui';
import { useCallBlocker, useStartCall } from '../call/useStartCall';
import { getClientDisplayName } from '../clients/getClientDisplayName';
import { formatVisitTime, STATUS_TONES } from './appointmentText';
import { DetailRow } from './DetailRow';
import { MissingAppointmentScreen } from './MissingAppointmentScreen';
import { ReminderStatus } from './ReminderStatus';
import { useAppointmentDrafts } from './useAppointmentDrafts';
import { useServiceReminder } from './useServiceReminder';

interface AppointmentProps {
  appointment: Appointment;
  client: StoredRow<'clients'>;
}

function SummaryCard({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation(['calendar', 'common']);
  const format = useFormat();
  const isPending = useIsPending(appointment.id);
  const { status, address, note } = appointment;
  return (
    <Card style={styles.card}>
      <View>
        <Text variant="largeTitle" tabular>
          {formatVisitTime(format, appointment)}
        </Text>
        <Text color="onSurfaceVariant">
          {joinDetails(format.longDate(appointment.startAt), format.duration(appointment.durationMin))}
        </Text>
      </View>
      <Row wrap>
        <StatusChip tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
        {isPending && <StatusChip tone="warning" icon="pending" label={t('common:pendingSync')} />}
      </Row>
      {(!!address || !!note || status === 'scheduled') && <Divider />}
      {!!address && <DetailRow icon="address" text={address} />}
      {!!note && <DetailRow icon="note" text={note} />}
      <ReminderStatus appointment={appointment} />
    </Card>
  );
}

function ContactMenu({ appointment, client }: AppointmentProps) {
  const { t } = useTranslation(['calendar', 'common']);
  const startCall = useStartCall();
  const callBlocker = useCallBlocker();
  const { draftConfirmation, draftOnMyWay } = useAppointmentDrafts();
  return (
    <MenuGroup>
      <MenuItem
        icon="callOutline"
        label={t('common:call')}
        description={callBlocker ?? (client.phones.map(formatPhoneNumber).join(', ') || t('details.noPhone'))}
        disabled={callBlocker !== null || client.phones.length === 0}
        onPress={() => startCall({ clientId: client.id })}
      />
      <MenuItem
        icon="message"
        label={t('details.openThread')}
        onPress={() => router.navigate(`/thread/${client.id}`)}
      />
      {appointment.status === 'scheduled' && (
        <>
          <MenuItem icon="onMyWay" label={t('onMyWay.action')} onPress={() => draftOnMyWay(client.id)} />
          <MenuItem icon="check" label={t('details.sendConfirmation')} onPress={() => draftConfirmation(appointment)} />
        </>
      )}
    </MenuGroup>
  );
}

function AppointmentDetails({ appointment, client }: AppointmentProps) {
  const { t } = useTranslation(['calendar', 'common']);
  const format = useFormat();
  const outbox = useOutbox();
  const { confirm } = useDialogs();
  const { pendingReminder, isScheduling, offerReminder } = useServiceReminder(client.id);
  const { id, status } = appointment;
  const hasMobile = getSmsPhone(client) !== null;

  function markDone(): void {
    outbox.update('appointments', id, { status: 'done' });
    haptics.success();
    if (hasMobile) void offerReminder();
  }

  async function cancelAppointment(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('details.cancelTitle'),
      message: t('details.cancelMessage'),
      confirmLabel: t('details.cancel'),
      cancelLabel: t('details.keep'),
      destructive: true,
    });
    if (isConfirmed) outbox.update('appointments', id, { status: 'cancelled' });
  }

  async function deleteAppointment(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('details.deleteTitle'),
      message: t('details.deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    goBack();
    outbox.remove('appointments', id);
  }

  return (
    <Screen
      scroll
      padded={false}
      title={getClientDisplayName(client)}
      subtitle={t('appointment')}
      actions={[{ icon: 'edit', label: t('common:edit'), onPress: () => router.push(`/appointment/${id}/edit`) }]}
      footer={status === 'scheduled' && <Button icon="done" label={t('details.markDone')} onPress={markDone} />}
    >
      <SummaryCard appointment={appointment} />
      {status === 'done' && hasMobile && (
        <MenuGroup>
          <MenuItem
            icon="service"
            label={t('service.action')}
            value={pendingReminder && format.date(pendingReminder.sendAt)}
            disabled={isScheduling}
            onPress={pendingReminder ? () => router.push(`/scheduled-message/${pendingReminder.id}`) : offerReminder}
          />
        </MenuGroup>
      )}
      <ContactMenu appointment={appointment} client={client} />
      <MenuGroup>
        {status === 'scheduled' ? (
          <MenuItem destructive icon="close" label={t('details.cancel')} onPress={cancelAppointment} />
        ) : (
          <>
            <MenuItem
              icon="undo"
              label={t('details.reopen')}
              trailing={null}
              onPress={() => outbox.update('appointments', id, { status: 'scheduled' })}
            />
            <MenuItem destructive icon="delete" label={t('common:delete')} onPress={deleteAppointment} />
          </>
        )}
      </MenuGroup>
    </Screen>
  );
}

export function AppointmentScreen() {
  const { appointmentId } = useLocalSearchParams<{ appointmentId: string }>();
  const appointment = useRow('appointments', appointmentId);
  const client = useRow('clients', appointment?.clientId);
  if (!appointment || !client) return <MissingAppointmentScreen />;
  return <AppointmentDetails appointment={appointment} client={client} />;
}

const styles = StyleSheet.create({ card: { marginTop: spacing.md, marginHorizontal: spacing.md } });
