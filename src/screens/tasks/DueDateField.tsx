import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { shiftDate } from '../../domain/wallClock';
import { ChipGroup, DateField, useToday } from '../../ui';

const OTHER_DATE = 'other';

/** `value` is a `yyyy-MM-dd` date in the account's zone, or empty for no due date. */
export function DueDateField({ value, onChange }: { value: string; onChange: (value: string) => void }) {
  const { t } = useTranslation(['tasks', 'common']);
  const today = useToday();
  const presets = [
    { value: '', label: t('form.noDueDate') },
    { value: today, label: t('common:today') },
    { value: shiftDate(today, { days: 1 }), label: t('common:tomorrow') },
  ];
  const [hasChosenOther, setHasChosenOther] = useState(false);
  const isOtherDate = hasChosenOther || !presets.some((preset) => preset.value === value);

  function selectOption(option: string) {
    setHasChosenOther(option === OTHER_DATE);
    if (option !== OTHER_DATE) onChange(option);
    else if (!isOtherDate) onChange(shiftDate(today, { days: 2 }));
  }

  return (
    <>
      <ChipGroup
        showLabel
        label={t('form.dueDate')}
        options={[...presets, { value: OTHER_DATE, label: t('form.otherDate') }]}
        value={isOtherDate ? OTHER_DATE : value}
        onChange={selectOption}
      />
      {isOtherDate && <DateField label={t('form.date')} value={value} onChange={onChange} />}
    </>
  );
}
