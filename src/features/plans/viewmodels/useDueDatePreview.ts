import { useWatch } from 'react-hook-form';

import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { type ServerQuery, useServerQuery } from '../../../shared/hooks/useServerQuery';
import { intervalValueRule, type PlanForm } from '../domain/planForm';

/** Loads the next due dates of the schedule in `form`. It is idle while the interval is invalid. */
export function useDueDatePreview(form: PlanForm, planId?: string): ServerQuery<string[]> {
  const [intervalText, intervalUnit, startDate, scheduleBasis] = useWatch({
    control: form.control,
    name: ['intervalValue', 'intervalUnit', 'startDate', 'scheduleBasis'],
  });
  const interval = intervalValueRule.safeParse(useDebouncedValue(intervalText));
  return useServerQuery(
    interval.success
      ? { planId, intervalValue: interval.data, intervalUnit, startDate, scheduleBasis }
      : null,
    async (api, body) => (await api.post('/plans/preview', { body })).dueDates,
  );
}
