/** Puts a queued operation into the user's words. */
import type { Resource, Schemas } from '../../../shared/api/types';
import type { IconName } from '../../../shared/components';
import { EVENT_TYPE_APPEARANCES } from '../../../shared/components/records/appearance';
import {
  describeResource,
  formatQuantity,
  RESOURCE_KIND_ICONS,
} from '../../../shared/components/resources';
import type { Operation, OperationOf } from '../../../shared/domain/operations';
import { buildQueuedResource } from '../../../shared/domain/projectResources';
import { t } from '../../../shared/i18n';
import {
  formatCode,
  formatEventTitle,
  formatMinutes,
  joinDetails,
} from '../../../shared/i18n/formatRecords';
import { selectEvents } from '../../../shared/store/selectors/events';
import { selectOrders } from '../../../shared/store/selectors/orders';
import { selectUserId } from '../../../shared/store/selectors/session';
import type { RootState } from '../../../shared/store/store';

export interface OperationDescription {
  icon: IconName;
  /** What was done, and to which record: "Spare part on order #1031". */
  title: string;
  /** What the user entered: "V-belt SPZ 1250". */
  content?: string;
  /** The values that belong to `content`: "2 pcs". */
  details?: string;
}

type ResourceOperation = OperationOf<'resource.create' | 'resource.update' | 'resource.delete'>;

function formatOrderTarget(state: RootState, orderId: string): string {
  const number = selectOrders(state).get(orderId)?.number;
  return number ? t('sync.targets.order', { number }) : t('sync.targets.unnumberedOrder');
}

function formatEventTarget(state: RootState, eventId: string): string {
  const event = selectEvents(state).get(eventId);
  const object = event && state.replica.tables.objects.get(event.objectId);
  return object
    ? t('sync.targets.eventOnObject', { object: object.name })
    : t('sync.targets.event');
}

/** Returns the resource with the values of `operation`, if it concerns one that still exists. */
export function findResourceOfOperation(
  state: RootState,
  operation: Operation,
): Resource | undefined {
  if (operation.type === 'resource.create') {
    return buildQueuedResource(operation, selectUserId(state));
  }
  const creation = state.queue
    .map(entry => entry.operation)
    .filter(other => other.type === 'resource.create')
    .find(other => other.recordId === operation.recordId);
  const resource =
    state.replica.tables.resources.get(operation.recordId) ??
    (creation && buildQueuedResource(creation, selectUserId(state)));
  return resource && operation.type === 'resource.update'
    ? { ...resource, ...operation.payload }
    : resource;
}

function formatResourceChanges(changes: Schemas['ResourceChangeRequest']): string {
  const { partName, partNo, measurementName, minutes, unit = '' } = changes;
  const amount = changes.quantity ?? changes.measuredValue;
  return joinDetails(
    partName,
    partNo,
    measurementName,
    !!minutes && formatMinutes(minutes),
    amount && formatQuantity(amount, unit),
  );
}

function describeResourceOperation(
  state: RootState,
  operation: ResourceOperation,
): OperationDescription {
  const resource = findResourceOfOperation(state, operation);
  if (!resource) {
    return operation.type === 'resource.update'
      ? {
          icon: 'pencil-outline',
          title: t('sync.operations.removedResource.update'),
          content: formatResourceChanges(operation.payload),
        }
      : { icon: 'trash-can-outline', title: t('sync.operations.removedResource.delete') };
  }
  const formatTarget = resource.parentType === 'event' ? formatEventTarget : formatOrderTarget;
  const { title: content, details } = describeResource(resource, state.replica.tables);
  return {
    icon: RESOURCE_KIND_ICONS[resource.kind],
    title: t(`sync.operations.${operation.type}`, {
      kind: t(`resources.kinds.${resource.kind}`),
      target: formatTarget(state, resource.parentId),
    }),
    content,
    details,
  };
}

function describeStep(
  state: RootState,
  { recordId, payload: { stepId, outcome, note } }: OperationOf<'order.step'>,
): Pick<OperationDescription, 'content' | 'details'> {
  const steps = selectOrders(state).get(recordId)?.stepResults;
  return {
    content: steps?.find(step => step.id === stepId)?.text,
    details: joinDetails(
      outcome !== undefined && t(`records.stepOutcomes.${outcome ?? 'unmarked'}`),
      note,
    ),
  };
}

function formatCodeChanges(state: RootState, changes: Schemas['OrderCodesRequest']): string {
  const codes = Object.values(changes).map(id => state.replica.tables.codes.get(id ?? ''));
  return joinDetails(...codes.map(code => code && formatCode(code)));
}

function describeOrderOperation(
  state: RootState,
  operation: Extract<Operation, { type: `order.${string}` }>,
): OperationDescription {
  const summary = {
    title: t(`sync.operations.${operation.type}`, {
      target: formatOrderTarget(state, operation.recordId),
    }),
    content: selectOrders(state).get(operation.recordId)?.title,
  };
  switch (operation.type) {
    case 'order.start':
      return { ...summary, icon: 'play-outline' };
    case 'order.step':
      return { ...summary, icon: 'format-list-checks', ...describeStep(state, operation) };
    case 'order.codes':
      return {
        ...summary,
        icon: 'tag-outline',
        details: formatCodeChanges(state, operation.payload),
      };
    case 'order.complete':
      return { ...summary, icon: 'check', details: formatCodeChanges(state, operation.payload) };
    case 'order.cancel':
      return { ...summary, icon: 'close-circle-outline', details: operation.payload.note };
  }
}

export function describeOperation(state: RootState, operation: Operation): OperationDescription {
  switch (operation.type) {
    case 'event.create': {
      const { type, objectId, description, followUp } = operation.payload;
      return {
        icon: EVENT_TYPE_APPEARANCES[type].icon,
        title: formatEventTitle(type, state.replica.tables.objects.get(objectId)),
        content: description,
        details: followUp ? t('sync.operations.withFollowUp') : undefined,
      };
    }
    case 'event.void':
      return {
        icon: 'cancel',
        title: t('sync.operations.event.void', {
          target: formatEventTarget(state, operation.recordId),
        }),
        content: operation.payload.reason,
      };
    case 'resource.create':
    case 'resource.update':
    case 'resource.delete':
      return describeResourceOperation(state, operation);
    default:
      return describeOrderOperation(state, operation);
  }
}
