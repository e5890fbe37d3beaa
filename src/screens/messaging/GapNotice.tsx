import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fillTemplate, findPlaceholders } from '../../domain/templates';
import { shiftDate } from '../../domain/wallClock';
import { selectNextAppointment } from '../../state/appointments';
import { useAppSelector } from '../../state/hooks';
import { Banner, Button, DateField, Sheet, TimeField, useFormat, useNow } from '../../ui';
import { getVisitValues } from './placeholderValues';

const DEFAULT_VISIT_TIME = '10:00';

type GapNoticeProps = { clientId: string; text: string; onChangeText: (text: string) => void };

/** Reports a `{date}` or `{time}` that is still in the text, and offers pickers for it. */
export function GapNotice(props: GapNoticeProps) {
  const { t } = useTranslation('messaging');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const [firstGap, secondGap] = findPlaceholders(props.text).filter((gap) => gap === 'date' || gap === 'time');
  if (!firstGap) return null;

  return (
    <>
      <Banner
        rounded
        icon="warning"
        message={t(`gaps.${secondGap ? 'both' : firstGap}`)}
        action={{ label: t('gaps.fill'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <GapSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** The pickers start at the client's next appointment, which may have been booked after the text was drafted. */
function GapSheet({ clientId, text, onChangeText, onClose }: GapNoticeProps & { onClose: () => void }) {
  const { t } = useTranslation(['messaging', 'common']);
  const format = useFormat();
  const now = useNow();
  const startAt = useAppSelector((state) => selectNextAppointment(state, clientId, now)?.startAt);
  const [date, setDate] = useState(
    startAt ? format.toDateValue(startAt) : shiftDate(format.toDateValue(now), { days: 1 }),
  );
  const [time, setTime] = useState(startAt ? format.time(startAt) : DEFAULT_VISIT_TIME);
  const gaps = findPlaceholders(text);

  function fillGaps() {
    onClose();
    onChangeText(fillTemplate(text, getVisitValues(text, format.toInstant(date, time), format.timeZone)));
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('gaps.title')}
      footer={<Button label={t('common:done')} onPress={fillGaps} />}
    >
      {gaps.includes('date') && <DateField label={t('gaps.dateLabel')} value={date} onChange={setDate} />}
      {gaps.includes('time') && <TimeField label={t('gaps.timeLabel')} value={time} onChange={setTime} />}
    </Sheet>
  );
}
