import { v4 as createUuid } from 'uuid';

import type { OperationOf } from '../../../shared/domain/operations';
import type { RouteParams } from '../../../shared/navigation/routes';
import type { EventDraft } from './eventForm';

export type EventPreset = RouteParams['EventEntry'];

export function createDraft(preset: EventPreset, today: string): EventDraft {
  return {
    id: preset?.rejectedOperationId ?? createUuid(),
    objectId: preset?.objectId ?? null,
    workOrderId: preset?.workOrderId ?? null,
    type: preset?.type ?? 'fault',
    description: preset?.description ?? '',
    occurredAt: new Date().toISOString(),
    faultCodeId: null,
    causeCodeId: null,
    feedbackCodeId: null,
    hasFollowUp: preset?.hasFollowUp ?? false,
    followUp: { id: createUuid(), title: '', dueDate: today },
    resources: [],
    photoCount: 0,
  };
}

/** Keeps the ids of the event and its follow-up, which the dependent operations refer to. */
export function createDraftFromOperation(
  { recordId, payload }: OperationOf<'event.create'>,
  today: string,
): EventDraft {
  const emptyDraft = createDraft(undefined, today);
  return {
    ...emptyDraft,
    ...payload,
    id: recordId,
    hasFollowUp: !!payload.followUp,
    followUp: { ...emptyDraft.followUp, ...payload.followUp },
  };
}

/**
 * Returns the first of `drafts` that was begun for the object and order of `preset`. A preset with
 * a description is a new finding, so it resumes only the draft of its own rejection.
 */
export function findResumableDraft(
  drafts: readonly EventDraft[],
  preset: EventPreset,
): EventDraft | undefined {
  if (!preset) {
    return drafts[0];
  }
  const { objectId, workOrderId = null, description } = preset;
  return description === undefined
    ? drafts.find(draft => draft.objectId === objectId && draft.workOrderId === workOrderId)
    : drafts.find(draft => draft.id === preset.rejectedOperationId);
}
