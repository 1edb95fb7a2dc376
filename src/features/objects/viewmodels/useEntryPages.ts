import { useMemo, useState } from 'react';

import type { ApiClient } from '../../../shared/api/client';
import type { Schemas } from '../../../shared/api/types';
import { type ServerQuery, useServerQuery } from '../../../shared/hooks/useServerQuery';
import { type HistoryEntry, parseServerEntry } from '../domain/history';

const FIRST_CURSOR = '';

export interface EntryPages<Page = Schemas['HistoryPage']> {
  /** The entries of all loaded pages. */
  entries: HistoryEntry[];
  firstPage: Page | undefined;
  /** The request for the latest page. */
  query: ServerQuery<Page>;
  /** Undefined unless the latest page has loaded and another one follows it. */
  loadNextPage: (() => void) | undefined;
}

/** `objectId` must stay constant for the life of the component. */
export function useEntryPages<Page extends Schemas['HistoryPage']>(
  objectId: string,
  fetchPage: (api: ApiClient, objectId: string, cursor: string) => Promise<Page>,
): EntryPages<Page> {
  const [cursor, setCursor] = useState(FIRST_CURSOR);
  const [pagesByCursor, setPagesByCursor] = useState<ReadonlyMap<string, Page>>(new Map());
  const query = useServerQuery(cursor, async api => {
    const page = await fetchPage(api, objectId, cursor);
    setPagesByCursor(pages => new Map(pages).set(cursor, page));
    return page;
  });
  const entries = useMemo(
    () => [...pagesByCursor.values()].flatMap(page => page.results.map(parseServerEntry)),
    [pagesByCursor],
  );
  const nextCursor = query.status === 'success' ? query.data.nextCursor : null;
  return {
    entries,
    firstPage: pagesByCursor.get(FIRST_CURSOR),
    query,
    loadNextPage: nextCursor === null ? undefined : () => setCursor(nextCursor),
  };
}
