import type { Resource, Schemas, WorkOrder } from '../api/types';
import { isOutOfLimit } from './decimals';
import type { Operation, OperationOf } from './operations';

type ResourcesById = ReadonlyMap<string, Resource>;

/** The resources of each order or event, keyed by its id. */
type ResourcesByParent = ReadonlyMap<string, readonly Resource[]>;

/** Returns the new resource list of each parent that `operations` of `userId` change. */
export function projectResources(
  resources: ResourcesById,
  resourcesByParent: ResourcesByParent,
  operations: readonly Operation[],
  userId: string,
): ResourcesByParent {
  const changedLists = new Map<string, readonly Resource[]>();
  const parentIdsOfQueuedResources = new Map<string, string>();
  for (const operation of operations) {
    const { recordId } = operation;
    if (operation.type === 'resource.create') {
      parentIdsOfQueuedResources.set(recordId, operation.payload.parentId);
    }
    const parentId = resources.get(recordId)?.parentId ?? parentIdsOfQueuedResources.get(recordId);
    if (parentId !== undefined) {
      const list = changedLists.get(parentId) ?? resourcesByParent.get(parentId) ?? [];
      changedLists.set(parentId, applyOperation(list, operation, userId));
    }
  }
  return changedLists;
}

/** Sets `hasOutOfLimit` on the orders whose resources are in `changedLists`. */
export function projectLimitFlags(
  orders: ReadonlyMap<string, WorkOrder>,
  changedLists: ResourcesByParent,
): ReadonlyMap<string, WorkOrder> {
  let flaggedOrders: Map<string, WorkOrder> | undefined;
  for (const [parentId, list] of changedLists) {
    const order = orders.get(parentId);
    const hasOutOfLimit = list.some(resource => resource.outOfLimit);
    if (order && order.hasOutOfLimit !== hasOutOfLimit) {
      flaggedOrders ??= new Map(orders);
      flaggedOrders.set(parentId, { ...order, hasOutOfLimit });
    }
  }
  return flaggedOrders ?? orders;
}

function applyOperation(
  list: readonly Resource[],
  operation: Operation,
  userId: string,
): readonly Resource[] {
  const isTarget = (resource: Resource): boolean => resource.id === operation.recordId;
  switch (operation.type) {
    case 'resource.create':
      return list.some(isTarget) ? list : [...list, buildQueuedResource(operation, userId)];
    case 'resource.update':
      return list.map(resource =>
        isTarget(resource) ? applyChanges(resource, operation.payload) : resource,
      );
    case 'resource.delete':
      return list.filter(resource => !isTarget(resource));
    default:
      return list;
  }
}

function applyChanges(resource: Resource, changes: Schemas['ResourceChangeRequest']): Resource {
  const changedResource = flagOutOfLimit({ ...resource, ...changes });
  // The stored calibration state belongs to the previous tool.
  return changedResource.toolObjectId === resource.toolObjectId
    ? changedResource
    : { ...changedResource, toolCalibrationState: 'not_required' };
}

export function buildQueuedResource(
  {
    recordId,
    recordedAt,
    payload,
  }: Pick<OperationOf<'resource.create'>, 'recordId' | 'recordedAt' | 'payload'>,
  userId: string,
): Resource {
  return flagOutOfLimit({
    personId: null,
    minutes: null,
    partName: '',
    partNo: '',
    quantity: null,
    unit: '',
    measurementName: '',
    measuredValue: null,
    lowerLimit: null,
    upperLimit: null,
    stepId: null,
    toolObjectId: null,
    recordedAt,
    ...payload,
    id: recordId,
    version: 0,
    toolCalibrationState: 'not_required',
    createdBy: userId,
    receivedAt: recordedAt,
    isLateEntry: false,
  });
}

function flagOutOfLimit(resource: Omit<Resource, 'outOfLimit'>): Resource {
  const { measuredValue } = resource;
  return {
    ...resource,
    outOfLimit: measuredValue !== null && isOutOfLimit(measuredValue, resource),
  };
}
