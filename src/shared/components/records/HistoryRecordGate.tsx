import type { ReactElement } from 'react';

import { useServerQuery } from '../../hooks/useServerQuery';
import { t } from '../../i18n';
import type { Session } from '../../session/Session';
import { useSession } from '../../session/SessionContext';
import { useAppSelector } from '../../store/hooks';
import { HISTORY_WINDOW_MS } from '../../store/persistence/replicaStorage';
import { recordsChanged } from '../../store/replica';
import { GradientHeader, QueryPlaceholder, Screen, ScrollContent } from '..';

type HistoryTable = 'orders' | 'events';

const MAX_PAGE_SIZE = 500;

async function loadHistoryRecord(
  { api, store }: Session,
  table: HistoryTable,
  id: string,
): Promise<void> {
  const childQuery = { query: { parentId: id, limit: MAX_PAGE_SIZE } };
  const [record, resources, attachments] = await Promise.all([
    table === 'orders'
      ? api.get('/orders/{id}', { path: { id } })
      : api.get('/events/{id}', { path: { id } }),
    api.get('/resources', childQuery),
    api.get('/attachments', childQuery),
  ]);
  store.dispatch(
    recordsChanged({
      records: {
        [table]: [record],
        resources: resources.results,
        attachments: attachments.results,
      },
    }),
  );
}

interface Props<Row> {
  table: HistoryTable;
  id: string;
  /** The record as the store has it. */
  record: Row | undefined;
  /** The header's title until the record is there. */
  title: string;
  renderScreen: (record: Row) => ReactElement;
}

/** Loads an order or event that is older than the replica, with its resources and attachments. */
export function HistoryRecordGate<Row extends { receivedAt: string | null }>({
  table,
  id,
  record,
  title,
  renderScreen,
}: Props<Row>): ReactElement {
  const session = useSession();
  const isReplicated = useAppSelector(({ replica }) => {
    if (!record?.receivedAt || !replica.lastSyncedAt) {
      return record !== undefined;
    }
    return Date.parse(replica.lastSyncedAt) - Date.parse(record.receivedAt) < HISTORY_WINDOW_MS;
  });
  const query = useServerQuery(isReplicated ? null : id, () =>
    loadHistoryRecord(session, table, id),
  );
  if (record && (isReplicated || query.status === 'success')) {
    return renderScreen(record);
  }
  return (
    <Screen>
      <GradientHeader title={title} />
      <ScrollContent>
        <QueryPlaceholder query={query} offlineMessage={t('records.notOnPhone')} shape="card" />
      </ScrollContent>
    </Screen>
  );
}
