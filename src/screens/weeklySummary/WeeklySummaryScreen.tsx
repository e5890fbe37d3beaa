import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { isMatch } from 'date-fns/isMatch';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { readData } from '../../api/client';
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
  const dayOfWeek = params.week && isMatch(params.week, 'yyyy-MM-dd') ? params.week : today;
  const monday = startOfISOWeek(format.toZoned(format.toInstant(dayOfWeek)));
  const week = format.toDateValue(monday);
  const getAdjacentWeek = (offset: number): string => format.toDateValue(addWeeks(monday, offset));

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
      subtitle={format.dateRange(monday, addDays(monday, 6))}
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
