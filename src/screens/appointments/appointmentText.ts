import { getEndTime, type Visit } from '../../domain/appointments';
import type { Appointment } from '../../state/appointments';
import type { Format, Tone } from '../../ui';

export const STATUS_TONES: Record<Appointment['status'], Tone> = {
  scheduled: 'accent',
  done: 'success',
  cancelled: 'neutral',
};

export function formatVisitTime(format: Format, visit: Visit): string {
  return format.timeRange(visit.startAt, getEndTime(visit));
}
