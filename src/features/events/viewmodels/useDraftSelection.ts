import { useState } from 'react';

import { useSession } from '../../../shared/session/SessionContext';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectIsReplicaComplete, selectToday } from '../../../shared/store/selectors/session';
import { createDraft, type EventPreset, findResumableDraft } from '../domain/drafts';
import { clearDeletedChoices, type EventDraft } from '../domain/eventForm';
import { useEventDrafts } from './useEventDrafts';

export interface OpenedDraft {
  initialDraft: EventDraft;
  isRestored: boolean;
}

export interface DraftSelection extends OpenedDraft {
  otherDrafts: EventDraft[];
  resumeDraft: (draft: EventDraft) => void;
  startNewDraft: () => void;
}

/** Decides which draft Event Entry edits. */
export function useDraftSelection(preset: EventPreset): DraftSelection {
  const { store } = useSession();
  const today = useAppSelector(selectToday);
  const { drafts } = useEventDrafts();

  function openDraft(storedDraft?: EventDraft): OpenedDraft {
    if (!storedDraft) {
      return { initialDraft: createDraft(preset, today), isRestored: false };
    }
    const state = store.getState();
    const initialDraft = selectIsReplicaComplete(state)
      ? clearDeletedChoices(storedDraft, state.replica.tables)
      : storedDraft;
    return { initialDraft, isRestored: true };
  }

  const [openedDraft, setOpenedDraft] = useState(() =>
    openDraft(findResumableDraft(drafts, preset)),
  );
  return {
    ...openedDraft,
    otherDrafts: drafts.filter(draft => draft.id !== openedDraft.initialDraft.id),
    resumeDraft: draft => setOpenedDraft(openDraft(draft)),
    startNewDraft: () => setOpenedDraft(openDraft()),
  };
}
