import { isToday } from 'date-fns/isToday';

import type { Event, OrderStatus, RowOf, User, WorkOrder } from '../../../shared/api/types';
import type { IconName } from '../../../shared/components';
import {
  EVENT_TYPE_APPEARANCES,
  ORDER_STATUS_TONES,
} from '../../../shared/components/records/appearance';
import { getClosingInstant } from '../../../shared/domain/orders';
import { getFirstName } from '../../../shared/domain/text';
import { t } from '../../../shared/i18n';
import { formatDay, formatInstant } from '../../../shared/i18n/formatDates';
import { formatOrderNumber, joinDetails } from '../../../shared/i18n/formatRecords';
import type { Tone } from '../../../shared/theme';
import type { HistoryEntry } from '../domain/history';

type UsersById = ReadonlyMap<string, User>;

interface EntryDescription {
  title: string;
  details: string;
  note?: string;
  icon: IconName;
  tone: Tone;
}

const ORDER_ICONS: Record<OrderStatus, IconName> = {
  open: 'clipboard-text-outline',
  in_progress: 'clipboard-text-outline',
  done: 'check',
  cancelled: 'cancel',
};

function formatUser(users: UsersById, userId: string | null): string | undefined {
  const user = users.get(userId ?? '');
  return user && getFirstName(user.displayName);
}

function formatEntryTime(instant: string): string {
  return isToday(instant) ? formatInstant(instant) : formatDay(instant);
}

function describeOrder(order: WorkOrder, users: UsersById): EntryDescription {
  const status = t(`records.orderStatuses.${order.status}`);
  const closedAt = getClosingInstant(order);
  const progress = closedAt
    ? joinDetails(
        `${status} ${formatDay(closedAt)}`,
        formatUser(users, order.completedBy ?? order.cancelledBy),
      )
    : joinDetails(status, t('objects.history.dueOn', { date: formatDay(order.dueDate) }));
  return {
    title: order.title,
    details: joinDetails(formatOrderNumber(order), progress),
    note: order.status === 'cancelled' ? order.cancelNote : undefined,
    icon: ORDER_ICONS[order.status],
    tone: ORDER_STATUS_TONES[order.status],
  };
}

function describeEvent(event: Event, users: UsersById): EntryDescription {
  const { icon, tone } = EVENT_TYPE_APPEARANCES[event.type];
  return {
    title: event.description,
    details: joinDetails(
      t(`records.eventTypes.${event.type}`),
      formatEntryTime(event.occurredAt),
      formatUser(users, event.createdBy),
    ),
    note: event.voidReason,
    icon,
    tone: event.voidedAt ? 'neutral' : tone,
  };
}

function describeChange(change: RowOf<'changes'>, users: UsersById): EntryDescription {
  // Only a move from or to the top level has an empty value.
  const oldValue = change.oldValue || t('objects.topLevel');
  const newValue = change.newValue || t('objects.topLevel');
  return {
    title: t(`objects.history.changeTitles.${change.kind}`, {
      planTitle: change.planTitle,
      newValue,
    }),
    details: joinDetails(
      t('objects.history.change'),
      formatEntryTime(change.changedAt),
      formatUser(users, change.changedBy),
    ),
    note: t('objects.history.oldValue', { oldValue }),
    icon: change.kind === 'plan_schedule' ? 'calendar-edit-outline' : 'swap-horizontal',
    tone: 'neutral',
  };
}

export function describeEntry(entry: HistoryEntry, users: UsersById): EntryDescription {
  switch (entry.type) {
    case 'order':
      return describeOrder(entry.record, users);
    case 'event':
      return describeEvent(entry.record, users);
    case 'change':
      return describeChange(entry.record, users);
  }
}
