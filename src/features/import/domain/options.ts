import type { ImportOptions, ImportSheet, Upload } from './types';

export function getSheet(upload: Upload, sheetName: string): ImportSheet {
  const sheet = upload.sheets.find(({ name }) => name === sheetName);
  if (!sheet) {
    throw new Error(`Upload ${upload.id} has no sheet named "${sheetName}".`);
  }
  return sheet;
}

export function buildDefaultOptions(upload: Upload, sheetName: string): ImportOptions {
  return {
    sheet: sheetName,
    mapping: getSheet(upload, sheetName).suggestedMapping,
    defaultType: 'other',
    defaultKind: 'maintenance',
    blankParentRepeats: false,
    createMissingParents: false,
    parentType: 'site',
    skipInvalidRows: false,
  };
}

export function hasParentColumn({ mapping }: ImportOptions): boolean {
  return typeof (mapping.parent ?? mapping.parentName) === 'number';
}
