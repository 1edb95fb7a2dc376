import { createSelector } from '@reduxjs/toolkit';

import type { Resource } from '../../api/types';
import { EMPTY_LIST, groupBy } from '../../domain/collections';
import { projectResources } from '../../domain/projectResources';
import type { RootState } from '../store';
import { createOperationSelector } from './queue';
import { selectUserId } from './session';

export const selectConfirmedResources = (state: RootState): ReadonlyMap<string, Resource> =>
  state.replica.tables.resources;

const selectConfirmedResourcesByParent = createSelector([selectConfirmedResources], resources =>
  groupBy(resources.values(), resource => resource.parentId),
);

/** The resource lists that queued operations change, by the id of their order or event. */
export const selectChangedResourceLists = createSelector(
  [
    selectConfirmedResources,
    selectConfirmedResourcesByParent,
    createOperationSelector(/^resource\./),
    selectUserId,
  ],
  projectResources,
);

/** The resources of an order or event with the queue applied, in no particular order. */
export const selectResourcesOfParent = (state: RootState, parentId: string): readonly Resource[] =>
  selectChangedResourceLists(state).get(parentId) ??
  selectConfirmedResourcesByParent(state).get(parentId) ??
  EMPTY_LIST;
