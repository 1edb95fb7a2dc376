import type { RowOf } from '../../../shared/api/types';

export type PresetTable = 'recipients' | 'printers';

export type Preset = RowOf<PresetTable>;

export function getPresetDetails(preset: Preset): string {
  return 'emails' in preset ? preset.emails.join(', ') : preset.description;
}
