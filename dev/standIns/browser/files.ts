import type { FileStore } from '../../../src/shared/platform/PlatformAdapters';

const downloadUris = new Set<string>();

export const files: FileStore = {
  async saveDownload({ name, mediaType, bytes }) {
    const uri = URL.createObjectURL(new Blob([bytes], { type: mediaType }));
    downloadUris.add(uri);
    return { name, mediaType, uri };
  },

  async removeDownloads() {
    downloadUris.forEach(uri => URL.revokeObjectURL(uri));
    downloadUris.clear();
  },

  async appendToForm(form, fieldName, file) {
    const response = await fetch(file.uri);
    form.append(fieldName, await response.blob(), file.name);
  },
};
