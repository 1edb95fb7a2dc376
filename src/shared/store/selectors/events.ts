import { createSelector } from '@reduxjs/toolkit';

import { projectEvents } from '../../domain/projectEvents';
import type { RootState } from '../store';
import { createOperationSelector } from './queue';
import { selectUserId } from './session';

/** Events by id, with the queue applied. */
export const selectEvents = createSelector(
  [
    (state: RootState) => state.replica.tables.events,
    createOperationSelector(/^event\./),
    selectUserId,
  ],
  projectEvents,
);
