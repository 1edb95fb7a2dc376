import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import { EMPTY_LIST } from '../../../shared/domain/collections';
import { type ServerQuery, useServerQuery } from '../../../shared/hooks/useServerQuery';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectPlans } from '../../../shared/store/selectors/plans';
import { selectToday } from '../../../shared/store/selectors/session';
import { getForecastPeriod, getLastForecastDay, type Period } from '../domain/calendar';
import { buildForecastEntries, type ForecastEntry } from '../domain/workItems';

export interface Forecast {
  entries: readonly ForecastEntry[];
  request: ServerQuery<unknown>;
  /** The period ends after the last day that the server forecasts. */
  isTruncated: boolean;
}

const selectLatestPlanVersion = createSelector([selectPlans], plans =>
  [...plans.values()].reduce((latestVersion, plan) => Math.max(latestVersion, plan.version), 0),
);

/** Loads the forecast for `period`, and again after any plan changes. Null loads nothing. */
export function useForecast(period: Period | null): Forecast {
  const today = useAppSelector(selectToday);
  const plans = useAppSelector(selectPlans);
  const planVersion = useAppSelector(selectLatestPlanVersion);
  const forecastPeriod = period && getForecastPeriod(period, today);
  const request = useServerQuery(
    forecastPeriod && { ...forecastPeriod, planVersion },
    (api, { firstDay, lastDay }) =>
      api.get('/plans/forecast', { query: { from: firstDay, to: lastDay } }),
  );
  const forecasts = request.status === 'success' ? request.data.results : EMPTY_LIST;
  return {
    entries: useMemo(() => buildForecastEntries(forecasts, plans), [forecasts, plans]),
    request,
    isTruncated: period !== null && period.lastDay > getLastForecastDay(today),
  };
}
