import { createSelector } from '@reduxjs/toolkit';

import type { Event } from '../../api/types';
import { EMPTY_LIST } from '../../domain/collections';
import { projectEvents } from '../../domain/projectEvents';
import { selectLocalValue } from '../localValues';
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

/** Event Entry defines the other fields of a draft. */
export const EVENT_DRAFTS = { name: 'eventDrafts', defaultValue: EMPTY_LIST };

/** The app can be killed after enqueueing an event and before removing its draft. */
export function omitSavedDrafts<Draft extends { id: string }>(
  drafts: readonly Draft[],
  events: ReadonlyMap<string, Event>,
): Draft[] {
  return drafts.filter(draft => !events.has(draft.id));
}

export const selectEventDraftCount = (state: RootState): number =>
  omitSavedDrafts(selectLocalValue(state, EVENT_DRAFTS), selectEvents(state)).length;
