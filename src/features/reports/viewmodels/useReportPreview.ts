import { useState } from 'react';

import { type ServerQuery, useServerQuery } from '../../../shared/hooks/useServerQuery';
import { isRunnable } from '../domain/definition';
import type { Definition, ReportResult } from '../domain/types';
import { fetchReportPage } from '../services/reportRequests';

export interface ReportPreview {
  query: ServerQuery<ReportResult>;
  /** While `query` loads, the previous result, so that the table keeps its scroll position. */
  result: ReportResult | null;
  offset: number;
  setOffset: (offset: number) => void;
}

/** Loads one page of the report. A new `definition` starts at the first page. */
export function useReportPreview(definition: Definition): ReportPreview {
  const [page, setPage] = useState({ definition, offset: 0 });
  const offset = page.definition === definition ? page.offset : 0;
  const query = useServerQuery(
    isRunnable(definition) ? { definition, offset } : null,
    fetchReportPage,
  );
  const [result, setResult] = useState<ReportResult | null>(null);
  const loadedResult = query.status === 'success' ? query.data : null;
  if (query.status !== 'loading' && loadedResult !== result) {
    setResult(loadedResult);
  }
  return {
    query,
    result,
    offset,
    setOffset: nextOffset => setPage({ definition, offset: nextOffset }),
  };
}
