import { addDays } from 'date-fns/addDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fillTemplate, findPlaceholders } from '../../domain/templates';
import { Banner, Button, DateField, Sheet, TimeField, useFormat, useNow } from '../../ui';
import { getVisitValues } from './placeholderValues';

const DEFAULT_VISIT_TIME = '10:00';

type GapNoticeProps = { text: string; onChangeText: (text: string) => void };

/** Reports a `{date}` or `{time}` that no appointment filled, and offers pickers for it. */
export function GapNotice({ text, onChangeText }: GapNoticeProps) {
  const { t } = useTranslation(['messaging', 'common']);
  const format = useFormat();
  const now = useNow();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [date, setDate] = useState(() => format.toDateValue(addDays(format.toZoned(now), 1)));
  const [time, setTime] = useState(DEFAULT_VISIT_TIME);

  const [firstGap, secondGap] = findPlaceholders(text).filter((gap) => gap === 'date' || gap === 'time');
  if (!firstGap) return null;

  function fillGaps() {
    setIsSheetVisible(false);
    onChangeText(fillTemplate(text, getVisitValues(text, format.toInstant(date, time), format.timeZone)));
  }

  return (
    <>
      <Banner
        rounded
        icon="warning"
        message={t(`gaps.${secondGap ? 'both' : firstGap}`)}
        action={{ label: t('gaps.fill'), onPress: () => setIsSheetVisible(true) }}
      />
      <Sheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('gaps.title')}
        footer={<Button label={t('common:done')} onPress={fillGaps} />}
      >
        {firstGap === 'date' && <DateField label={t('gaps.dateLabel')} value={date} onChange={setDate} />}
        {(secondGap ?? firstGap) === 'time' && (
          <TimeField label={t('gaps.timeLabel')} value={time} onChange={setTime} />
        )}
      </Sheet>
    </>
  );
}
