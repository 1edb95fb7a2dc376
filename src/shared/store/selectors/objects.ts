import { createSelector } from '@reduxjs/toolkit';

import { sortBy } from '../../domain/collections';
import { getObjectNameKey, type ObjectsById } from '../../domain/objects';
import type { RootState } from '../store';

export const selectObjects = (state: RootState): ObjectsById => state.replica.tables.objects;

export const selectObjectsByName = createSelector([selectObjects], objects =>
  sortBy(objects.values(), getObjectNameKey),
);
