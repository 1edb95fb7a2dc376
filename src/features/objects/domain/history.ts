import type { Event, RowOf, Schemas, WorkOrder } from '../../../shared/api/types';
import { compareValues } from '../../../shared/domain/collections';
import { getClosingInstant } from '../../../shared/domain/orders';

type ServerEntry = Schemas['HistoryEntry'];

export type HistoryEntry = {
  id: string;
  at: string;
  /** Absent if the store holds the record's resources and attachments. */
  serverDetails?: Pick<ServerEntry, 'resources' | 'attachmentCount'>;
} & (
  | { type: 'order'; record: WorkOrder }
  | { type: 'event'; record: Event }
  | { type: 'change'; record: RowOf<'changes'> }
);

export interface TimelineItem {
  id: string;
  entry: HistoryEntry;
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
}

export function buildOrderEntry(record: WorkOrder): HistoryEntry {
  const at = getClosingInstant(record) ?? record.createdAt;
  return { id: record.id, type: 'order', at, record };
}

export function buildEventEntry(record: Event): HistoryEntry {
  return { id: record.id, type: 'event', at: record.occurredAt, record };
}

export function buildChangeEntry(record: RowOf<'changes'>): HistoryEntry {
  return { id: record.id, type: 'change', at: record.changedAt, record };
}

export function parseServerEntry(serverEntry: ServerEntry): HistoryEntry {
  const { id, order, event, change, resources, attachmentCount } = serverEntry;
  const entry =
    (order && buildOrderEntry(order)) ??
    (event && buildEventEntry(event)) ??
    (change && buildChangeEntry(change));
  if (!entry) {
    throw new Error(`History entry ${id} has a null order, event and change.`);
  }
  return { ...entry, serverDetails: { resources, attachmentCount } };
}

export function isVoided(entry: HistoryEntry): boolean {
  return entry.type === 'event' && entry.record.voidedAt !== null;
}

/** Returns whether the replica, which starts at the timestamp `windowStart`, holds `entry` whole. */
export function isReplicated(entry: HistoryEntry, windowStart: number): boolean {
  const receivedAt = entry.type === 'change' ? entry.at : entry.record.receivedAt;
  return receivedAt === null || Date.parse(receivedAt) >= windowStart;
}

/** Returns each entry once. A stored record wins, because it has the queue applied. */
export function mergeEntries(
  storedEntries: readonly HistoryEntry[],
  serverEntries: readonly HistoryEntry[],
  windowStart: number,
): HistoryEntry[] {
  const entriesById = new Map(serverEntries.map(entry => [entry.id, entry]));
  for (const entry of storedEntries) {
    const serverDetails = entriesById.get(entry.id)?.serverDetails;
    entriesById.set(
      entry.id,
      isReplicated(entry, windowStart) ? entry : { ...entry, serverDetails },
    );
  }
  return [...entriesById.values()];
}

/** Sorts `entries` newest first, and marks the month boundaries in the phone's time zone. */
export function buildTimeline(entries: readonly HistoryEntry[]): TimelineItem[] {
  const datedEntries = entries
    .map(entry => {
      const date = new Date(entry.at);
      return {
        entry,
        timestamp: date.getTime(),
        monthIndex: date.getFullYear() * 12 + date.getMonth(),
      };
    })
    .sort(
      (first, second) =>
        second.timestamp - first.timestamp || compareValues(second.entry.id, first.entry.id),
    );
  return datedEntries.map(({ entry, monthIndex }, index) => ({
    id: entry.id,
    entry,
    isFirstOfMonth: datedEntries[index - 1]?.monthIndex !== monthIndex,
    isLastOfMonth: datedEntries[index + 1]?.monthIndex !== monthIndex,
  }));
}
