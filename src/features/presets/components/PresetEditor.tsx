import type { ReactElement } from 'react';

import type { Preset, PresetTable } from '../../../shared/domain/presets';
import { GroupSheet } from './GroupSheet';
import { PrinterSheet } from './PrinterSheet';

interface Props {
  table: PresetTable;
  /** The preset to edit. Without it the form adds one to `table`. */
  preset?: Preset;
  onClose: () => void;
}

export function PresetEditor({ table, preset, onClose }: Props): ReactElement {
  if (!preset) {
    return table === 'recipients' ? (
      <GroupSheet onClose={onClose} />
    ) : (
      <PrinterSheet onClose={onClose} />
    );
  }
  return 'emails' in preset ? (
    <GroupSheet group={preset} onClose={onClose} />
  ) : (
    <PrinterSheet printer={preset} onClose={onClose} />
  );
}
