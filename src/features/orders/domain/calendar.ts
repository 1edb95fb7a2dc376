import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import { addCalendarDays, toIsoDate } from '../../../shared/domain/dates';

const DAYS_PER_WEEK = 7;
const FORECAST_MONTH_COUNT = 12;

const UNIT_FUNCTIONS = {
  month: { getStart: startOfMonth, getEnd: endOfMonth, addUnits: addMonths },
  week: { getStart: startOfISOWeek, getEnd: endOfISOWeek, addUnits: addWeeks },
};

type CalendarUnit = keyof typeof UNIT_FUNCTIONS;

export interface CalendarState {
  unit: CalendarUnit;
  /** Any day of the visible month or week. */
  anchorDay: string;
  /** Narrows the list from the whole month or week to `anchorDay`. */
  isDaySelected: boolean;
}

/** Both days are inclusive. */
export interface Period {
  firstDay: string;
  lastDay: string;
}

export function isInPeriod(day: string, { firstDay, lastDay }: Period): boolean {
  return firstDay <= day && day <= lastDay;
}

export function getVisiblePeriod({ unit, anchorDay }: CalendarState): Period {
  const { getStart, getEnd } = UNIT_FUNCTIONS[unit];
  const date = parseISO(anchorDay);
  return { firstDay: toIsoDate(getStart(date)), lastDay: toIsoDate(getEnd(date)) };
}

export function getSelectedPeriod(calendar: CalendarState): Period {
  return calendar.isDaySelected
    ? { firstDay: calendar.anchorDay, lastDay: calendar.anchorDay }
    : getVisiblePeriod(calendar);
}

export function shiftCalendar(
  { unit, anchorDay }: CalendarState,
  unitCount: number,
): CalendarState {
  const date = UNIT_FUNCTIONS[unit].addUnits(parseISO(anchorDay), unitCount);
  return { unit, anchorDay: toIsoDate(date), isDaySelected: false };
}

export function isSelectedDay(calendar: CalendarState, day: string): boolean {
  return calendar.isDaySelected && calendar.anchorDay === day;
}

export function toggleDay(calendar: CalendarState, day: string): CalendarState {
  return { ...calendar, anchorDay: day, isDaySelected: !isSelectedDay(calendar, day) };
}

/** Returns the days of each week, Monday to Sunday, that overlaps the period. */
export function listWeeks({ firstDay, lastDay }: Period): string[][] {
  const interval = { start: parseISO(firstDay), end: parseISO(lastDay) };
  return eachWeekOfInterval(interval, { weekStartsOn: 1 }).map(monday =>
    Array.from({ length: DAYS_PER_WEEK }, (_, index) => addCalendarDays(toIsoDate(monday), index)),
  );
}

/** Returns the last day that `GET /plans/forecast` accepts. */
export function getLastForecastDay(today: string): string {
  return toIsoDate(endOfMonth(addMonths(parseISO(today), FORECAST_MONTH_COUNT)));
}

/** Returns the part of `period` from `today` to the last forecast day, or null if there is none. */
export function getForecastPeriod(period: Period, today: string): Period | null {
  const lastForecastDay = getLastForecastDay(today);
  const firstDay = period.firstDay < today ? today : period.firstDay;
  const lastDay = period.lastDay > lastForecastDay ? lastForecastDay : period.lastDay;
  return firstDay <= lastDay ? { firstDay, lastDay } : null;
}
