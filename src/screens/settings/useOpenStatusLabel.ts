import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DAY_MS } from '../../domain/timeUnits';
import { getOpenStatus } from '../../domain/workingHours';
import { useAccount } from '../../state/hooks';
import { useFormat, useNow } from '../../ui';

/** Returns a label such as "Open until 17:00", which follows the clock. */
export function useOpenStatusLabel(): string {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const account = useAccount();
  const now = useNow();
  const status = useMemo(() => getOpenStatus(account, now), [account, now]);
  const formatBoundary = (instant: number): string =>
    instant - now < DAY_MS ? format.time(instant) : `${format.pattern(instant, 'EEE')} ${format.time(instant)}`;

  switch (status.kind) {
    case 'timeOff':
      return t('status.timeOff', { date: format.shortDate(format.toInstant(status.lastDate)) });
    case 'open':
      return t('status.openUntil', { time: formatBoundary(status.closesAt) });
    case 'closed':
      return status.opensAt === null
        ? t('status.closed')
        : t('status.closedUntil', { time: formatBoundary(status.opensAt) });
  }
}
