import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { readData } from '../../api/client';
import { shiftDate } from '../../domain/wallClock';
import { translateErrorCode } from '../../i18n';
import { useApi } from '../../state/hooks';
import { useStoredQuery } from '../../state/useStoredQuery';
import { Banner, ErrorState, radii, Screen, Skeleton, useFormat, useToday, type HeaderAction } from '../../ui';
import { WeeklyFigures } from './WeeklyFigures';

function useWeeklyReport(week: string) {
  const api = useApi();
  const fetchReport = useCallback(
    () => readData(api.GET('/reports/weekly', { params: { query: { week } } })),
    [api, week],
  );
  return useStoredQuery(`weeklyReport/${week}`, fetchReport);
}

export function WeeklySummaryScreen() {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const today = useToday();
  const params = useLocalSearchParams<{ week?: string }>();
  const linkedDay = parse(params.week ?? '', 'yyyy-MM-dd', parseISO(today));
  const monday = startOfISOWeek(isValid(linkedDay) ? linkedDay : parseISO(today));
  const week = formatISO(monday, { representation: 'date' });
  const getAdjacentWeek = (offset: number): string => shiftDate(week, { weeks: offset });

  const { data: report, fetchedAt, error, refetch } = useWeeklyReport(week);

  const actions: HeaderAction[] = [
    { icon: 'previous', label: t('previousWeek'), onPress: () => router.setParams({ week: getAdjacentWeek(-1) }) },
    {
      icon: 'next',
      label: t('nextWeek'),
      disabled: getAdjacentWeek(1) > today,
      onPress: () => router.setParams({ week: getAdjacentWeek(1) }),
    },
  ];
  return (
    <Screen
      scroll
      title={t('title')}
      subtitle={format.dateRange(format.toInstant(week), format.toInstant(shiftDate(week, { days: 6 })))}
      actions={actions}
      onRefresh={refetch}
    >
      {error && fetchedAt !== undefined && (
        <Banner rounded tone="accent" icon="pending" message={t('stale', { time: format.timeAgo(fetchedAt) })} />
      )}
      {report && <WeeklyFigures report={report} />}
      {!report && error && <ErrorState message={translateErrorCode(error.code)} onRetry={refetch} />}
      {!report &&
        !error &&
        [124, 236, 180].map((height) => <Skeleton key={height} height={height} radius={radii.card} />)}
    </Screen>
  );
}
