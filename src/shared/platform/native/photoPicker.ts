import {
  type Asset,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';

import { MAX_PHOTO_DIMENSION, type PhotoPicker } from '../PhotoPicker';
import type { PickedFile } from '../PlatformAdapters';

const MAX_SELECTION_COUNT = 10;

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_DIMENSION,
  maxHeight: MAX_PHOTO_DIMENSION,
  // A quality below 1 makes both platforms re-encode HEIC, which the server refuses, as JPEG.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

function convertAsset({ uri, fileName, type, fileSize }: Asset): PickedFile {
  if (!uri) {
    throw new Error('The image picker returned an asset without a uri.');
  }
  return {
    uri,
    name: fileName ?? 'photo.jpg',
    mediaType: type ?? 'image/jpeg',
    byteSize: fileSize ?? 0,
  };
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source) {
    const response = await (source === 'camera'
      ? launchCamera(PHOTO_OPTIONS)
      : launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: MAX_SELECTION_COUNT }));
    if (response.errorCode) {
      throw new Error(`The image picker failed with errorCode ${response.errorCode}.`);
    }
    return (response.assets ?? []).map(convertAsset);
  },
};
