import { createSelector } from '@reduxjs/toolkit';

import { sortBy } from '../../domain/collections';
import { getNaturalSortKey } from '../../domain/text';
import type { RootState } from '../store';

export const selectUsersByName = createSelector(
  [(state: RootState) => state.replica.tables.users],
  users => sortBy(users.values(), user => getNaturalSortKey(user.displayName)),
);

export const selectActiveUsers = createSelector([selectUsersByName], users =>
  users.filter(user => user.active),
);
