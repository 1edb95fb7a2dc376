import type { WorkOrder } from '../api/types';
import { compareValues } from './collections';
import { addCalendarDays } from './dates';

const DUE_WINDOW_DAYS = 7;

export type DueState = 'overdue' | 'due' | 'later';

export interface DueWindow {
  today: string;
  lastDay: string;
}

export function getDueWindow(today: string): DueWindow {
  return { today, lastDay: addCalendarDays(today, DUE_WINDOW_DAYS) };
}

export function getDueState(dueDate: string, { today, lastDay }: DueWindow): DueState {
  if (dueDate < today) {
    return 'overdue';
  }
  return dueDate <= lastDay ? 'due' : 'later';
}

export function isUnfinished({ status }: Pick<WorkOrder, 'status'>): boolean {
  return status === 'open' || status === 'in_progress';
}

export function countMarkedSteps(order: WorkOrder): number {
  return order.stepResults.filter(step => step.done).length;
}

export function compareByDueDate(first: WorkOrder, second: WorkOrder): number {
  return (
    compareValues(first.dueDate, second.dueDate) ||
    compareValues(first.number ?? Infinity, second.number ?? Infinity)
  );
}

/** Returns the instant of completion or cancellation, or null for an unfinished order. */
export function getClosingInstant(order: WorkOrder): string | null {
  return order.completedAt ?? order.cancelledAt;
}
