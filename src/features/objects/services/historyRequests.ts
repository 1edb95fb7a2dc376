import type { ApiClient, DownloadedFile } from '../../../shared/api/client';
import type { Schemas } from '../../../shared/api/types';

const PAGE_SIZE = 100;

export function fetchHistoryPage(
  api: ApiClient,
  id: string,
  cursor: string,
): Promise<Schemas['HistoryPage']> {
  return api.get('/objects/{id}/history', { path: { id }, query: { cursor, limit: PAGE_SIZE } });
}

export function fetchAffectedWorkPage(
  api: ApiClient,
  id: string,
  cursor: string,
): Promise<Schemas['AffectedWorkPage']> {
  return api.get('/objects/{id}/affected-work', {
    path: { id },
    query: { cursor, limit: PAGE_SIZE },
  });
}

export function fetchMeasurementSeries(
  api: ApiClient,
  id: string,
): Promise<Schemas['MeasurementSeriesList']> {
  return api.get('/objects/{id}/measurements', { path: { id } });
}

export function downloadAffectedWork(api: ApiClient, id: string): Promise<DownloadedFile> {
  return api.download('get', '/objects/{id}/affected-work/export', { path: { id } });
}

export function downloadLogbook(
  api: ApiClient,
  id: string,
  query: { from?: string; to?: string; subtree: boolean },
): Promise<DownloadedFile> {
  return api.download('get', '/objects/{id}/logbook', { path: { id }, query });
}
