import type { DownloadedFile } from '../api/client';
import { usePlatform } from '../platform/PlatformContext';
import { throwStorageError } from '../store/persistence/JsonStorage';

const UNSAFE_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%.\s]+/g;
// At four bytes a character this stays below the 255 bytes that file systems allow.
const MAX_FILE_NAME_LENGTH = 60;

interface FileDescription {
  /** Any user text. It becomes the file's name. */
  name: string;
  /** Follows `name` and is never truncated, such as a date. */
  suffix?: string;
  extension: string;
  /** The title of the share sheet. Defaults to `name`. */
  title?: string;
}

export function buildSafeFileName(name: string, extension: string, suffix = ''): string {
  const characters = [...name.replace(UNSAFE_FILE_NAME_CHARACTERS, ' ')];
  const maxLength = MAX_FILE_NAME_LENGTH - suffix.length;
  const baseName = characters.slice(0, maxLength).join('').trim() || 'Wrenchline';
  return `${baseName}${suffix}.${extension}`;
}

/** Returns a function that saves a download and opens the system share sheet for it. */
export function useFileSharing(): (
  download: DownloadedFile,
  description: FileDescription,
) => Promise<void> {
  const { files, sharing } = usePlatform();
  return async (download, { name, suffix, extension, title = name }) => {
    const file = await files
      .saveDownload({ ...download, name: buildSafeFileName(name, extension, suffix) })
      .catch(throwStorageError);
    await sharing.shareFile(file, title);
  };
}
