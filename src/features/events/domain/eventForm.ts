import { z } from 'zod';

import type { EventType, Schemas } from '../../../shared/api/types';
import { EVENT_TYPE_APPEARANCES } from '../../../shared/components/records/appearance';
import type { ResourceValues } from '../../../shared/components/resources';
import type { OperationDraft, OperationOf } from '../../../shared/domain/operations';
import {
  type FormOf,
  longTextRule,
  optionalNameRule,
  requiredChoiceRule,
} from '../../../shared/forms';
import { keepExistingId, type Tables } from '../../../shared/store/tables';

export const MAX_ORDER_TITLE_LENGTH = 120;

export const EVENT_TYPES = Object.keys(EVENT_TYPE_APPEARANCES) as EventType[];

/** A resource of an event that has not been saved yet. */
export interface DraftResource {
  id: string;
  recordedAt: string;
  values: ResourceValues;
}

export const eventSchema = z.object({
  id: z.string(),
  objectId: requiredChoiceRule,
  workOrderId: z.string().nullable(),
  type: z.enum(EVENT_TYPES),
  description: longTextRule,
  occurredAt: z.string(),
  faultCodeId: z.string().nullable(),
  causeCodeId: z.string().nullable(),
  feedbackCodeId: z.string().nullable(),
  hasFollowUp: z.boolean(),
  followUp: z.object({ id: z.string(), title: optionalNameRule, dueDate: z.string() }),
  resources: z.array(z.custom<DraftResource>()),
  photoCount: z.number(),
});

export type EventForm = FormOf<typeof eventSchema>;
export type EventDraft = z.input<typeof eventSchema>;
export type EventValues = z.output<typeof eventSchema>;

/** Returns the first line of `description`, cut to the length of an order's title. */
export function deriveFollowUpTitle(description: string): string {
  const [firstLine = ''] = description.trim().split('\n');
  return [...firstLine].slice(0, MAX_ORDER_TITLE_LENGTH).join('').trim();
}

export function buildEventPayload(values: EventValues): Schemas['EventRequest'] {
  const { followUp, description } = values;
  return {
    objectId: values.objectId,
    workOrderId: values.workOrderId,
    type: values.type,
    description,
    occurredAt: values.occurredAt,
    faultCodeId: values.faultCodeId,
    causeCodeId: values.causeCodeId,
    feedbackCodeId: values.feedbackCodeId,
    followUp: values.hasFollowUp
      ? { ...followUp, title: followUp.title || deriveFollowUpTitle(description) }
      : null,
  };
}

export function buildResourceOperation(
  eventId: string,
  { id, recordedAt, values }: DraftResource,
): Omit<OperationOf<'resource.create'>, 'id'> {
  return {
    type: 'resource.create',
    recordId: id,
    recordedAt,
    payload: { parentType: 'event', parentId: eventId, recordedAt, ...values },
  };
}

export function buildEventOperations(values: EventValues): OperationDraft[] {
  return [
    { type: 'event.create', recordId: values.id, payload: buildEventPayload(values) },
    ...values.resources.map(resource => buildResourceOperation(values.id, resource)),
  ];
}

/** Clears each choice whose record was deleted. Its field would look empty but still be sent. */
export function clearDeletedChoices(draft: EventDraft, { objects, codes }: Tables): EventDraft {
  return {
    ...draft,
    objectId: keepExistingId(objects, draft.objectId),
    faultCodeId: keepExistingId(codes, draft.faultCodeId),
    causeCodeId: keepExistingId(codes, draft.causeCodeId),
    feedbackCodeId: keepExistingId(codes, draft.feedbackCodeId),
  };
}
