import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';

import type { FileDirectory, FileStore } from '../PlatformAdapters';

const DIRECTORY_PATHS: Record<FileDirectory, string> = {
  downloads: `${CachesDirectoryPath}/downloads`,
  uploads: `${DocumentDirectoryPath}/uploads`,
};

function getPath(directory: FileDirectory, name: string): string {
  return `${DIRECTORY_PATHS[directory]}/${name}`;
}

function getUri(directory: FileDirectory, name: string): string {
  return `file://${getPath(directory, encodeURIComponent(name))}`;
}

async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const files: FileStore = {
  async saveDownload({ name, mediaType, bytes }) {
    await mkdir(DIRECTORY_PATHS.downloads);
    await writeFile(getPath('downloads', name), Buffer.from(bytes).toString('base64'), 'base64');
    return { name, mediaType, uri: getUri('downloads', name) };
  },

  removeDownloads: () => removePath(DIRECTORY_PATHS.downloads),

  async saveCopy(sourceUri, directory, name) {
    const path = getPath(directory, name);
    await mkdir(DIRECTORY_PATHS[directory]);
    // On iOS `copyFile` does not overwrite, and it takes a path without percent-encoding.
    await removePath(path);
    await copyFile(decodeURIComponent(sourceUri.replace(/^file:\/\//, '')), path);
    return getUri(directory, name);
  },

  async findUri(directory, name) {
    return (await exists(getPath(directory, name))) ? getUri(directory, name) : null;
  },

  removeCopy: (directory, name) => removePath(getPath(directory, name)),

  async appendToForm(form, fieldName, file) {
    form.append(fieldName, { uri: file.uri, name: file.name, type: file.mediaType });
  },
};
