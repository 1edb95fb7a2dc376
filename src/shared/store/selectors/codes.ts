import { createSelector } from '@reduxjs/toolkit';

import type { CodeList } from '../../api/types';
import { sortBy } from '../../domain/collections';
import { getNaturalSortKey } from '../../domain/text';
import type { RootState } from '../store';

export const selectCodesOfList = createSelector(
  [(state: RootState) => state.replica.tables.codes, (_state: RootState, list: CodeList) => list],
  (codes, list) =>
    sortBy(codes.values(), code => getNaturalSortKey(code.code)).filter(code => code.list === list),
);
