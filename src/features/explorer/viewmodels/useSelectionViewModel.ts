import { useMemo, useState } from 'react';

import { useAppSelector, useRecord } from '../../../shared/store/hooks';
import { countFilterCriteria, EMPTY_OBJECT_FILTER, type ObjectFilter } from '../domain/filtering';
import type { ObjectSort } from '../domain/sorting';
import type { ObjectNode } from '../domain/tree';
import type { SavedSelection } from '../services/explorerRequests';
import { selectMatchingNodes, selectObjectCount } from './explorerSelectors';

interface SelectionState {
  /** The id of the saved selection that was applied, until `filter` or `sort` changes. */
  id?: string;
  filter: ObjectFilter;
  sort: ObjectSort;
}

export interface SelectionViewModel {
  filter: ObjectFilter;
  sort: ObjectSort;
  isFiltered: boolean;
  savedSelection: SavedSelection | undefined;
  matches: readonly ObjectNode[];
  totalCount: number;
  changeFilter: (changes: Partial<ObjectFilter>) => void;
  clearFilter: () => void;
  changeSort: (sort: ObjectSort) => void;
  applySavedSelection: (savedSelection: SavedSelection) => void;
}

/** The filter and sort order that all four views share. */
export function useSelectionViewModel(): SelectionViewModel {
  const [selection, setSelection] = useState<SelectionState>({
    filter: EMPTY_OBJECT_FILTER,
    sort: 'name',
  });
  const { sort } = selection;
  // The location can be deleted after it was chosen or saved.
  const locationId = useRecord('objects', selection.filter.locationId)?.id ?? null;
  const filter = useMemo(
    () => ({ ...selection.filter, locationId }),
    [selection.filter, locationId],
  );
  return {
    filter,
    sort,
    isFiltered: countFilterCriteria(filter) > 0,
    savedSelection: useRecord('selections', selection.id),
    matches: useAppSelector(state => selectMatchingNodes(state, sort, filter)),
    totalCount: useAppSelector(selectObjectCount),
    changeFilter: changes => setSelection({ sort, filter: { ...filter, ...changes } }),
    clearFilter: () => setSelection({ sort, filter: EMPTY_OBJECT_FILTER }),
    changeSort: nextSort => setSelection({ sort: nextSort, filter }),
    applySavedSelection: setSelection,
  };
}
