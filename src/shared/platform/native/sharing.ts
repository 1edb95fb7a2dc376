import Share from 'react-native-share';

import type { Sharing } from '../PlatformAdapters';

export const sharing: Sharing = {
  async shareFile(file, title) {
    await Share.open({ url: file.uri, type: file.mediaType, title, failOnCancel: false });
  },
};
