import { getEndTime, type Visit } from '../../domain/appointments';
import type { Appointment } from '../../state/appointments';
import { useRow } from '../../state/hooks';
import type { Format, Tone } from '../../ui';
import { getClientDisplayName } from '../clients/getClientDisplayName';

export const STATUS_TONES: Record<Appointment['status'], Tone> = {
  scheduled: 'accent',
  done: 'success',
  cancelled: 'neutral',
};

export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatVisitTime(format: Format, visit: Visit): string {
  return format.timeRange(visit.startAt, getEndTime(visit));
}

export function useClientName(clientId: string): string {
  const client = useRow('clients', clientId);
  return client ? getClientDisplayName(client) : '';
}
