import type { Schemas } from '../../../shared/api/types';

export type Upload = Schemas['ImportUpload'] & { fileName: string };
export type ImportKind = Upload['kind'];
export type ImportSheet = Schemas['ImportSheet'];
export type ImportResult = Schemas['ImportResult'];

type OptionsRequest = Required<Schemas['ImportOptionsRequest']>;

export type DateOrder = OptionsRequest['dateOrder'];

export interface ImportOptions extends Omit<OptionsRequest, 'dateOrder'> {
  sheet: string;
  /** The column index for each field key. Null leaves the field out. */
  mapping: Record<string, number | null>;
  dateOrder?: DateOrder;
}
