/** Both pickers open the browser's file chooser, which a test answers through its event. */
import type { DocumentPicker } from '../../../src/shared/platform/DocumentPicker';
import { MAX_PHOTO_DIMENSION, type PhotoPicker } from '../../../src/shared/platform/PhotoPicker';
import type { PickedFile } from '../../../src/shared/platform/PlatformAdapters';

const ACCEPTED_EXTENSIONS = { pdf: '.pdf', spreadsheet: '.csv,.xlsx' };

function chooseFiles(options: { accept: string; multiple?: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function buildPickedFile(blob: Blob, name: string): PickedFile {
  return { name, mediaType: blob.type, byteSize: blob.size, uri: URL.createObjectURL(blob) };
}

async function scalePhoto(file: File): Promise<PickedFile> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_DIMENSION / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return buildPickedFile(await canvas.convertToBlob({ type: 'image/jpeg' }), file.name);
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source) {
    const photos = await chooseFiles({ accept: 'image/*', multiple: source === 'library' });
    return Promise.all(photos.map(scalePhoto));
  },
};

export const documentPicker: DocumentPicker = {
  async chooseDocument(format) {
    const [file] = await chooseFiles({ accept: ACCEPTED_EXTENSIONS[format] });
    return file ? buildPickedFile(file, file.name) : null;
  },
};
