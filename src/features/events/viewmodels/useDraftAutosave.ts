import { useEffect, useEffectEvent } from 'react';

import type { EventDraft, EventForm } from '../domain/eventForm';
import type { OpenedDraft } from './useDraftSelection';
import { useEventDrafts } from './useEventDrafts';

/** Stores the draft after every change. A new entry whose changes were undone leaves no draft. */
export function useDraftAutosave(
  { subscribe }: EventForm,
  { initialDraft, isRestored }: OpenedDraft,
): void {
  const { saveDraft, removeDraft } = useEventDrafts();
  const storeValues = useEffectEvent((values: EventDraft) => {
    const json = JSON.stringify(values);
    if (!isRestored && json === JSON.stringify(initialDraft)) {
      removeDraft(values.id);
    } else {
      // A copy, because the store freezes what it is given and the form goes on mutating `values`.
      saveDraft(JSON.parse(json) as EventDraft);
    }
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => storeValues(values) }),
    [subscribe],
  );
}
