import { buildOrder, buildResource } from '../../../dev/fakeApi/records';
import { groupBy } from '../../../src/shared/domain/collections';
import { projectLimitFlags, projectResources } from '../../../src/shared/domain/projectResources';
import { buildOperation, indexById } from '../../support/operations';

const MEASUREMENT = {
  parentType: 'work_order',
  parentId: 'order-1',
  kind: 'measurement',
  measuredValue: '12',
  lowerLimit: '5',
  upperLimit: '10',
};
const STORED_RESOURCE = buildResource({
  ...MEASUREMENT,
  id: 'resource-1',
  toolObjectId: 'gauge-1',
  toolCalibrationState: 'valid',
});
const CREATION = buildOperation('resource.create', 'resource-1', MEASUREMENT);
const DELETION = buildOperation('resource.delete', 'resource-1');

function buildUpdate(changes) {
  return buildOperation('resource.update', 'resource-1', changes);
}

function projectList(storedResources, operations) {
  const resourcesByParent = groupBy(storedResources, resource => resource.parentId);
  const changedLists = projectResources(
    indexById(...storedResources),
    resourcesByParent,
    operations,
    'user-1',
  );
  return changedLists.get('order-1');
}

describe('projectResources', () => {
  it('appends a queued resource to the confirmed ones', () => {
    const list = projectList(
      [buildResource({ id: 'resource-0', parentId: 'order-1' })],
      [CREATION],
    );

    expect(list.map(resource => resource.id)).toEqual(['resource-0', 'resource-1']);
  });

  it('lists an acknowledged resource once', () => {
    expect(projectList([STORED_RESOURCE], [CREATION])).toEqual([STORED_RESOURCE]);
  });

  it('flags a queued measurement that is out of limit', () => {
    expect(projectList([], [CREATION])).toMatchObject([{ outOfLimit: true }]);
  });

  it('clears the flag when a queued measurement is corrected', () => {
    const list = projectList([], [CREATION, buildUpdate({ measuredValue: '10' })]);

    expect(list).toMatchObject([{ measuredValue: '10', outOfLimit: false }]);
  });

  it('keeps the calibration state when the value is corrected', () => {
    const list = projectList([STORED_RESOURCE], [buildUpdate({ measuredValue: '10' })]);

    expect(list).toMatchObject([{ toolCalibrationState: 'valid' }]);
  });

  it('drops the calibration state when the instrument changes', () => {
    const list = projectList([STORED_RESOURCE], [buildUpdate({ toolObjectId: 'gauge-2' })]);

    expect(list).toMatchObject([{ toolCalibrationState: 'not_required' }]);
  });

  it('removes a confirmed resource', () => {
    expect(projectList([STORED_RESOURCE], [DELETION])).toEqual([]);
  });

  it('removes a queued resource', () => {
    expect(projectList([], [CREATION, DELETION])).toEqual([]);
  });

  it('ignores an update of a resource that another device removed', () => {
    expect(projectList([], [buildUpdate({ measuredValue: '10' })])).toBeUndefined();
  });
});

describe('projectLimitFlags', () => {
  it('flags an order with a reading out of limit', () => {
    const orders = projectLimitFlags(
      indexById(buildOrder({ id: 'order-1' })),
      new Map([['order-1', [STORED_RESOURCE]]]),
    );

    expect(orders.get('order-1').hasOutOfLimit).toBe(true);
  });

  it('clears the flag when that reading is removed', () => {
    const flaggedOrder = buildOrder({ id: 'order-1', hasOutOfLimit: true });

    const orders = projectLimitFlags(indexById(flaggedOrder), new Map([['order-1', []]]));

    expect(orders.get('order-1').hasOutOfLimit).toBe(false);
  });

  it('returns the same map when no flag changes', () => {
    const orders = indexById(buildOrder({ id: 'order-1' }));

    expect(projectLimitFlags(orders, new Map([['event-1', [STORED_RESOURCE]]]))).toBe(orders);
  });
});
