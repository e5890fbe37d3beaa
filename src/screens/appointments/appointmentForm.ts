import type { TFunction } from 'i18next';
import * as v from 'valibot';

import { DAY_OFFSET_MIN, HOUR_OFFSET_MIN, MAX_DURATION_MIN, MIN_DURATION_MIN } from '../../domain/appointments';
import { collapseWhitespace } from '../../domain/text';

export const MAX_NOTE_LENGTH = 2000;

export function createAppointmentSchema(t: TFunction<['calendar', 'common']>) {
  const durationMessage = t('editor.invalidDuration', { min: MIN_DURATION_MIN, max: MAX_DURATION_MIN });
  return v.object({
    clientId: v.pipe(v.string(), v.nonEmpty(t('editor.clientRequired'))),
    date: v.pipe(v.string(), v.isoDate(t('editor.dateRequired'))),
    time: v.pipe(v.string(), v.isoTime(t('editor.timeRequired'))),
    durationMin: v.pipe(
      v.string(),
      v.transform(Number),
      v.integer(durationMessage),
      v.minValue(MIN_DURATION_MIN, durationMessage),
      v.maxValue(MAX_DURATION_MIN, durationMessage),
    ),
    address: v.pipe(v.string(), v.transform(collapseWhitespace)),
    note: v.pipe(v.string(), v.trim()),
    /** `automatic` stands until the user chooses: the longest offset that can still be sent. */
    reminder: v.nullable(v.picklist(['automatic', HOUR_OFFSET_MIN, DAY_OFFSET_MIN])),
  });
}

export type AppointmentFormValues = v.InferInput<ReturnType<typeof createAppointmentSchema>>;
export type AppointmentFormOutput = v.InferOutput<ReturnType<typeof createAppointmentSchema>>;
