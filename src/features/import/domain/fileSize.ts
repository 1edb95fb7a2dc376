import { BYTES_PER_MEGABYTE } from '../../../shared/domain/attachments';
import type { PickedFile } from '../../../shared/platform/PlatformAdapters';

/** The server enforces the same limit. */
export const MAX_FILE_SIZE_MB = 20;

export function exceedsSizeLimit({ byteSize }: PickedFile): boolean {
  return byteSize > MAX_FILE_SIZE_MB * BYTES_PER_MEGABYTE;
}
