import type { Sharing } from '../../../src/shared/platform/PlatformAdapters';

/** Downloads the file in place of opening a share sheet. */
export const sharing: Sharing = {
  async shareFile(file) {
    Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
  },
};
