import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Buffer } from 'buffer';

import type { FileStore } from '../../../src/shared/platform/PlatformAdapters';

/** Each directory maps file names to data URIs, so that files survive a reload. */
const directories = {
  downloads: createAsyncStorage('wrenchline-downloads'),
  uploads: createAsyncStorage('wrenchline-uploads'),
};

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function saveBlob(
  blob: Blob,
  directory: keyof typeof directories,
  name: string,
): Promise<string> {
  const content = Buffer.from(await blob.arrayBuffer()).toString('base64');
  await directories[directory].setItem(name, `data:${blob.type};base64,${content}`);
  return URL.createObjectURL(blob);
}

export const files: FileStore = {
  async saveDownload({ name, mediaType, bytes }) {
    const uri = await saveBlob(new Blob([bytes], { type: mediaType }), 'downloads', name);
    return { name, mediaType, uri };
  },

  removeDownloads: () => directories.downloads.clear(),

  async saveCopy(sourceUri, directory, name) {
    return saveBlob(await readBlob(sourceUri), directory, name);
  },

  findUri: (directory, name) => directories[directory].getItem(name),

  removeCopy: (directory, name) => directories[directory].removeItem(name),

  async appendToForm(form, fieldName, file) {
    form.append(fieldName, await readBlob(file.uri), file.name);
  },
};
