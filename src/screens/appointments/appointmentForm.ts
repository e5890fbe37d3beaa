import type { TFunction } from 'i18next';
import { z } from 'zod';

import { DAY_OFFSET_MIN, HOUR_OFFSET_MIN, MAX_DURATION_MIN, MIN_DURATION_MIN } from '../../domain/appointments';
import { collapseWhitespace } from '../../domain/text';

export const MAX_NOTE_LENGTH = 2000;

export function createAppointmentSchema(t: TFunction<['calendar', 'common']>) {
  const durationMessage = t('editor.invalidDuration', { min: MIN_DURATION_MIN, max: MAX_DURATION_MIN });
  return z.object({
    clientId: z.string().min(1, t('editor.clientRequired')),
    date: z.iso.date(t('editor.dateRequired')),
    time: z.iso.time({ precision: -1, error: t('editor.timeRequired') }),
    durationMin: z
      .string()
      .transform(Number)
      .pipe(z.int(durationMessage).min(MIN_DURATION_MIN, durationMessage).max(MAX_DURATION_MIN, durationMessage)),
    address: z.string().transform(collapseWhitespace),
    note: z.string().trim(),
    /** `automatic` stands until the user chooses: the longest offset that can still be sent. */
    reminder: z.literal(['automatic', null, HOUR_OFFSET_MIN, DAY_OFFSET_MIN]),
  });
}

export type AppointmentFormValues = z.input<ReturnType<typeof createAppointmentSchema>>;
export type AppointmentFormOutput = z.output<ReturnType<typeof createAppointmentSchema>>;
