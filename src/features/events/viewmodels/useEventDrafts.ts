import { useLocalValue } from '../../../shared/hooks/useLocalValue';
import { useAppSelector } from '../../../shared/store/hooks';
import type { LocalValueDefinition } from '../../../shared/store/localValues';
import { selectEvents } from '../../../shared/store/selectors/events';
import type { EventDraft } from '../domain/eventForm';

const STORED_DRAFTS: LocalValueDefinition<EventDraft[]> = { name: 'eventDrafts', defaultValue: [] };

interface EventDrafts {
  /** The most recently edited comes first. */
  drafts: EventDraft[];
  saveDraft: (draft: EventDraft) => void;
  removeDraft: (id: string) => void;
}

/** Each entry has its own draft, so beginning another event never overwrites one. */
export function useEventDrafts(): EventDrafts {
  const [storedDrafts, setStoredDrafts] = useLocalValue(STORED_DRAFTS);
  const events = useAppSelector(selectEvents);
  // The app can be killed after enqueueing an event and before removing its draft.
  const drafts = storedDrafts.filter(draft => !events.has(draft.id));

  function omitDraft(id: string): EventDraft[] {
    return drafts.filter(draft => draft.id !== id);
  }

  return {
    drafts,
    saveDraft: draft => setStoredDrafts([draft, ...omitDraft(draft.id)]),
    removeDraft: id => setStoredDrafts(omitDraft(id)),
  };
}
