import { createSelector } from '@reduxjs/toolkit';

import { sortBy } from '../../domain/collections';
import type { Preset, PresetTable } from '../../domain/presets';
import { getNaturalSortKey } from '../../domain/text';
import type { RootState } from '../store';

export const selectPresetsByName = createSelector(
  [(state: RootState, table: PresetTable) => state.replica.tables[table]],
  presets => sortBy<Preset>(presets.values(), preset => getNaturalSortKey(preset.name)),
);
