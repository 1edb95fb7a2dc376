import { type ApiClient, type DownloadedFile, LONG_TIMEOUT_MS } from '../../../shared/api/client';
import type {
  Catalogue,
  Definition,
  ExportFormat,
  NamedDefinition,
  ReportResult,
} from '../domain/types';

export const PAGE_SIZE = 50;
// The server sends nothing until it has written the whole file.
const EXPORT_TIMEOUT_MS = 600_000;

export function fetchCatalogue(api: ApiClient): Promise<Catalogue> {
  return api.get('/reports/catalogue');
}

export function fetchReportPage(
  api: ApiClient,
  { definition, offset }: { definition: Definition; offset: number },
): Promise<ReportResult> {
  return api.post('/reports/run', {
    query: { limit: PAGE_SIZE, offset },
    body: definition,
    timeout: LONG_TIMEOUT_MS,
  });
}

export function downloadReport(
  api: ApiClient,
  definition: NamedDefinition,
  format: ExportFormat,
  onProgress: (fraction: number | undefined) => void,
): Promise<DownloadedFile> {
  return api.download('post', '/reports/export', {
    query: { format },
    body: definition,
    timeout: EXPORT_TIMEOUT_MS,
    onDownloadProgress: event => onProgress(event.progress),
  });
}
