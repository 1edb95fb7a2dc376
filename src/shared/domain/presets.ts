import type { RowOf } from '../api/types';
import { memoizeByRecord } from './collections';
import { normalizeSearchText } from './text';

export type PresetTable = 'recipients' | 'printers';

export type Preset = RowOf<PresetTable>;

export function getPresetDetails(preset: Preset): string {
  return 'emails' in preset ? preset.emails.join(', ') : preset.description;
}

export const getPresetSearchText = memoizeByRecord((preset: Preset) =>
  normalizeSearchText(`${preset.name} ${getPresetDetails(preset)}`),
);
