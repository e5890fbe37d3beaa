import { valibotResolver } from '@hookform/resolvers/valibot';
import { router } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MIN_DURATION_MIN } from '../../domain/appointments';
import { pickChangedFields } from '../../domain/changedFields';
import { MAX_CLIENT_FIELD_LENGTHS } from '../../domain/clientDetails';
import type { Appointment } from '../../state/appointments';
import { useAppStore, useRow } from '../../state/hooks';
import { selectRow } from '../../state/selectors';
import { useOutbox } from '../../state/useOutbox';
import {
  Banner,
  Button,
  Card,
  FormScreen,
  FormTextField,
  haptics,
  showToast,
  useFormat,
  useNow,
  useUnsavedChangesGuard,
} from '../../ui';
import { ClientPickerField } from '../clients/ClientPickerField';
import {
  createAppointmentSchema,
  MAX_NOTE_LENGTH,
  type AppointmentFormOutput,
  type AppointmentFormValues,
} from './appointmentForm';
import { ReminderCard } from './ReminderCard';
import { planReminder } from './reminderPlan';
import { SameDayVisits } from './SameDayVisits';
import { TimeCard } from './TimeCard';
import { useAppointmentDrafts } from './useAppointmentDrafts';

type EditableFields = Pick<Appointment, 'clientId' | 'startAt' | 'durationMin' | 'address' | 'note'>;

interface AppointmentEditorProps {
  initial: EditableFields;
  /** Absent for a new appointment. */
  appointment?: Appointment;
}

export function AppointmentEditor({ initial, appointment }: AppointmentEditorProps) {
  const { t } = useTranslation(['calendar', 'common']);
  const format = useFormat();
  const now = useNow();
  const store = useAppStore();
  const outbox = useOutbox();
  const { draftConfirmation } = useAppointmentDrafts();
  const { control, formState, getValues, handleSubmit, setValue } = useForm<
    AppointmentFormValues,
    unknown,
    AppointmentFormOutput
  >({
    resolver: valibotResolver(createAppointmentSchema(t)),
    defaultValues: {
      clientId: initial.clientId,
      date: format.toDateValue(initial.startAt),
      time: format.time(initial.startAt),
      durationMin: String(initial.durationMin),
      address: initial.address,
      note: initial.note,
      reminder: appointment ? appointment.reminderOffsetMin : 'automatic',
    },
  });
  const leave = useUnsavedChangesGuard(formState.isDirty);
  const [clientId, date, time, durationText, choice] = useWatch({
    control,
    name: ['clientId', 'date', 'time', 'durationMin', 'reminder'],
  });
  const client = useRow('clients', clientId);
  const startAt = date && time ? format.toInstant(date, time) : initial.startAt;
  const plan = planReminder({ choice, startAt, client, timeZone: format.timeZone, now, appointment });
  const isMoved = startAt !== appointment?.startAt;

  function chooseClient(id: string | null): void {
    setValue('clientId', id ?? '', { shouldDirty: true, shouldValidate: true });
    const isAddressTyped = !['', client?.address].includes(getValues('address'));
    if (!isAddressTyped) setValue('address', selectRow(store.getState(), 'clients', id)?.address ?? '');
  }

  function saveAppointment({ durationMin, address, note }: AppointmentFormOutput): void {
    const fields = { clientId, startAt, durationMin, address, note, ...plan };
    const id = appointment?.id ?? outbox.create('appointments', { ...fields, status: 'scheduled' });
    if (appointment) outbox.update('appointments', id, pickChangedFields(appointment, fields));
    haptics.success();
    // The details screen explains a refused reminder and offers the shorter one.
    if (!appointment && plan.reminderRefusal) return leave(() => router.replace(`/appointment/${id}`));
    const action = { label: t('editor.sendConfirmation'), onPress: () => draftConfirmation(fields) };
    showToast({ tone: 'success', message: t('common:saved'), action: isMoved ? action : undefined });
    leave();
  }

  return (
    <FormScreen
      title={t(appointment ? 'editor.editTitle' : 'newAppointment')}
      footer={<Button label={t('common:save')} onPress={handleSubmit(saveAppointment)} />}
    >
      <Card>
        <ClientPickerField
          label={t('editor.client')}
          clientId={clientId || null}
          error={formState.errors.clientId?.message}
          onChange={chooseClient}
        />
        <FormTextField
          control={control}
          name="address"
          label={t('editor.address')}
          maxLength={MAX_CLIENT_FIELD_LENGTHS.address}
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="done"
        />
      </Card>
      <TimeCard control={control}>
        {isMoved && Date.parse(startAt) < now && <Banner rounded icon="info" message={t('editor.inPast')} />}
        <SameDayVisits
          visit={{ startAt, durationMin: Number(durationText) || MIN_DURATION_MIN }}
          excludedId={appointment?.id}
        />
      </TimeCard>
      <Card>
        <FormTextField
          multiline
          control={control}
          name="note"
          label={t('editor.note')}
          placeholder={t('editor.notePlaceholder')}
          maxLength={MAX_NOTE_LENGTH}
        />
      </Card>
      {(appointment?.status ?? 'scheduled') === 'scheduled' && (
        <ReminderCard
          plan={plan}
          clientId={clientId}
          startAt={startAt}
          onChange={(offsetMin) => setValue('reminder', offsetMin, { shouldDirty: true })}
        />
      )}
    </FormScreen>
  );
}
