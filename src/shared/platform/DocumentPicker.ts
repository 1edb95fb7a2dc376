import type { PickedFile } from './PlatformAdapters';

/** `spreadsheet` covers CSV and XLSX. */
export type DocumentFormat = 'pdf' | 'spreadsheet';

export interface DocumentPicker {
  /** Resolves to a temporary copy of the chosen file, or to null if the user cancels. */
  chooseDocument(format: DocumentFormat): Promise<PickedFile | null>;
}
