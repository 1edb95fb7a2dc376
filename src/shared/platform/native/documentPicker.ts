import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import type { DocumentFormat, DocumentPicker } from '../DocumentPicker';
import type { PickedFile } from '../PlatformAdapters';

const FILE_TYPES: Record<DocumentFormat, string[]> = {
  pdf: [types.pdf],
  // Android's providers also report a CSV file as plain text or as an XLS workbook.
  spreadsheet: [types.csv, types.xlsx, types.plainText, types.xls].flat(),
};

async function pickLocalCopy(format: DocumentFormat): Promise<PickedFile> {
  const [file] = await pick({ type: FILE_TYPES[format] });
  const name = file.name ?? 'document';
  // On Android `file.uri` is a content URI, whose read permission is temporary.
  const [copy] = await keepLocalCopy({
    files: [{ uri: file.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    name,
    mediaType: file.type ?? 'application/octet-stream',
    byteSize: file.size ?? 0,
  };
}

export const documentPicker: DocumentPicker = {
  async chooseDocument(format) {
    try {
      return await pickLocalCopy(format);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
