import { type Action, useAction } from '../../../shared/hooks/useAction';
import { useLocalValue } from '../../../shared/hooks/useLocalValue';
import { useSession } from '../../../shared/session/SessionContext';
import { useAppSelector } from '../../../shared/store/hooks';
import {
  EVENT_DRAFTS,
  omitSavedDrafts,
  selectEvents,
} from '../../../shared/store/selectors/events';
import { removeUploadsOfParents } from '../../../shared/uploads/uploadActions';
import type { EventDraft } from '../domain/eventForm';

interface EventDrafts {
  /** The most recently edited comes first. */
  drafts: EventDraft[];
  saveDraft: (draft: EventDraft) => void;
  removeDraft: (id: string) => void;
  /** Removes a draft together with its photos. */
  discardDraft: Action<[id: string]>;
}

/** Each entry has its own draft, so beginning another event never overwrites one. */
export function useEventDrafts(): EventDrafts {
  const session = useSession();
  const [storedDrafts, setStoredDrafts] = useLocalValue<readonly EventDraft[]>(EVENT_DRAFTS);
  const drafts = omitSavedDrafts(storedDrafts, useAppSelector(selectEvents));

  function omitDraft(id: string): EventDraft[] {
    return drafts.filter(draft => draft.id !== id);
  }

  function removeDraft(id: string): void {
    setStoredDrafts(omitDraft(id));
  }

  const discardDraft = useAction((id: string) => {
    removeDraft(id);
    return removeUploadsOfParents(session, [id]);
  });

  return {
    drafts,
    saveDraft: draft => setStoredDrafts([draft, ...omitDraft(draft.id)]),
    removeDraft,
    discardDraft,
  };
}
