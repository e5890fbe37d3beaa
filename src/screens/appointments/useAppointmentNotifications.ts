import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { joinDetails } from '../../domain/text';
import { HOUR_MS, MINUTE_MS } from '../../domain/timeUnits';
import { useServices } from '../../services/context';
import { selectScheduledAppointments } from '../../state/appointments';
import { useAppSelector, useIsCacheLoaded } from '../../state/hooks';
import { selectRow } from '../../state/selectors';
import { useSignOutCleanup } from '../../state/useSession';
import { useFormat, useNow } from '../../ui';
import { getClientDisplayName } from '../clients/getClientDisplayName';
import { usePermission } from '../common/usePermission';

const NOTICE_MIN = 30;
/** iOS keeps only the next 64 notifications. Later visits are scheduled as earlier ones pass. */
const MAX_NOTIFICATION_COUNT = 60;

/** Keeps one local notification before each coming visit, so that it arrives with no connection too. */
export function useAppointmentNotifications(): void {
  const { t } = useTranslation('calendar');
  const { localNotifications } = useServices();
  const format = useFormat();
  const isCacheLoaded = useIsCacheLoaded();
  const isPermitted = usePermission('notifications').status === 'granted';
  const now = useNow(HOUR_MS);
  const scheduledAppointments = useAppSelector(selectScheduledAppointments);
  const appointments = useMemo(
    () => scheduledAppointments.filter(({ startAt }) => Date.parse(startAt) > now).slice(0, MAX_NOTIFICATION_COUNT),
    [scheduledAppointments, now],
  );
  const clientNames = useAppSelector(
    (state) =>
      appointments
        .map(({ clientId }) => selectRow(state, 'clients', clientId))
        .map((client) => client && getClientDisplayName(client)),
    shallowEqual,
  );

  useEffect(() => {
    if (!isCacheLoaded || !isPermitted) return;
    const notifications = appointments
      .map(({ id, startAt, address, note }, index) => ({
        time: Date.parse(startAt) - NOTICE_MIN * MINUTE_MS,
        title: t('notificationTitle', { time: format.time(startAt) }),
        body: joinDetails(clientNames[index], address, note),
        path: `/appointment/${id}`,
      }))
      .filter(({ time }) => time > Date.now());
    void localNotifications.replaceAll(notifications);
  }, [appointments, clientNames, format, isCacheLoaded, isPermitted, localNotifications, t]);

  // The session also ends when the token is revoked from another phone.
  useEffect(() => () => void localNotifications.replaceAll([]), [localNotifications]);
  useSignOutCleanup(() => localNotifications.dismissAll());
}
