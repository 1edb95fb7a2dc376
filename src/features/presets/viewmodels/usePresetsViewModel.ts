import { createSelector } from '@reduxjs/toolkit';
import { useState } from 'react';

import { groupBy } from '../../../shared/domain/collections';
import { getPresetSearchText, type Preset, type PresetTable } from '../../../shared/domain/presets';
import { filterBySearch } from '../../../shared/domain/text';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectPlans } from '../../../shared/store/selectors/plans';
import { selectPresetsByName } from '../../../shared/store/selectors/presets';
import type { RootState } from '../../../shared/store/store';

interface PresetsViewModel {
  table: PresetTable;
  showTable: (table: PresetTable) => void;
  query: string;
  setQuery: (query: string) => void;
  isTableEmpty: boolean;
  matchingPresets: readonly Preset[];
  getPlanCount: (preset: Preset) => number;
}

const selectPlansByPresetId = createSelector(
  [selectPlans, (_: RootState, table: PresetTable) => table],
  (plans, table) =>
    groupBy(plans.values(), plan =>
      table === 'recipients' ? plan.recipientGroupId : plan.printerId,
    ),
);

export function usePresetsViewModel(): PresetsViewModel {
  const [table, setTable] = useState<PresetTable>('recipients');
  const [query, setQuery] = useState('');
  const presets = useAppSelector(state => selectPresetsByName(state, table));
  const plansByPresetId = useAppSelector(state => selectPlansByPresetId(state, table));
  return {
    table,
    showTable: nextTable => {
      setTable(nextTable);
      setQuery('');
    },
    query,
    setQuery,
    isTableEmpty: presets.length === 0,
    matchingPresets: filterBySearch(presets, query, getPresetSearchText),
    getPlanCount: preset => plansByPresetId.get(preset.id)?.length ?? 0,
  };
}
