import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';

import type { FileStore } from '../PlatformAdapters';

const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/downloads`;

export const files: FileStore = {
  async saveDownload({ name, mediaType, bytes }) {
    await mkdir(DOWNLOAD_DIRECTORY);
    await writeFile(
      `${DOWNLOAD_DIRECTORY}/${name}`,
      Buffer.from(bytes).toString('base64'),
      'base64',
    );
    return { name, mediaType, uri: `file://${DOWNLOAD_DIRECTORY}/${encodeURIComponent(name)}` };
  },

  async removeDownloads() {
    if (await exists(DOWNLOAD_DIRECTORY)) {
      await unlink(DOWNLOAD_DIRECTORY);
    }
  },

  async appendToForm(form, fieldName, file) {
    form.append(fieldName, { uri: file.uri, name: file.name, type: file.mediaType });
  },
};
