import { type ApiClient, type DownloadedFile, LONG_TIMEOUT_MS } from '../../../shared/api/client';
import type { Schemas } from '../../../shared/api/types';
import type { FileStore, LocalFile } from '../../../shared/platform/PlatformAdapters';
import type { ImportKind, ImportOptions, ImportResult, Upload } from '../domain/types';

/** Allows a file of the maximum size at about 300 kbit/s. */
const UPLOAD_TIMEOUT_MS = 600_000;

interface UploadRequest {
  kind: ImportKind;
  file: LocalFile;
  /** Receives the part of the file that has been sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export async function createUpload(
  api: ApiClient,
  files: FileStore,
  { kind, file, onProgress }: UploadRequest,
): Promise<Upload> {
  const body = new FormData();
  body.append('kind', kind);
  await files.appendToForm(body, 'file', file);
  const upload = await api.post('/imports', {
    body,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return { ...upload, fileName: file.name };
}

export function fetchPreview(
  api: ApiClient,
  id: string,
  body: ImportOptions,
): Promise<Schemas['ImportPreview']> {
  return api.post('/imports/{id}/preview', { path: { id }, body, timeout: LONG_TIMEOUT_MS });
}

export function commitUpload(
  api: ApiClient,
  id: string,
  body: ImportOptions,
): Promise<ImportResult> {
  return api.post('/imports/{id}/commit', { path: { id }, body, timeout: LONG_TIMEOUT_MS });
}

export function downloadTemplate(api: ApiClient, kind: ImportKind): Promise<DownloadedFile> {
  return api.download('get', '/imports/template', { query: { kind } });
}
