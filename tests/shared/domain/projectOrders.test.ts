import { buildOrder, buildStep } from '../../../dev/fakeApi/records';
import { projectOrders } from '../../../src/shared/domain/projectOrders';
import {
  buildEventCreation,
  buildOperation,
  indexById,
  RECORDED_AT,
} from '../../support/operations';

const FOLLOW_UP_CREATION = buildEventCreation('event-1', {
  followUp: { id: 'order-1', title: 'Check the belt', dueDate: '2027-03-08' },
});
const MARKED_STEP = buildStep({
  id: 'step-1',
  done: true,
  outcome: 'ok',
  note: 'Topped up',
  markedBy: 'user-2',
  markedAt: '2027-03-01T07:00:00Z',
});

function projectOrder(values, type, payload?) {
  const orders = indexById(buildOrder({ id: 'order-1', ...values }));
  return projectOrders(orders, [buildOperation(type, 'order-1', payload)], 'user-1').get('order-1');
}

it('returns the same map without operations', () => {
  const orders = indexById(buildOrder());

  expect(projectOrders(orders, [], 'user-1')).toBe(orders);
});

describe('starting', () => {
  it('assigns an unassigned order to the user', () => {
    expect(projectOrder({}, 'order.start')).toMatchObject({
      status: 'in_progress',
      startedAt: RECORDED_AT,
      assigneeId: 'user-1',
    });
  });

  it('keeps the assignee', () => {
    expect(projectOrder({ assigneeId: 'user-2' }, 'order.start').assigneeId).toBe('user-2');
  });

  it('does not reopen a cancelled order', () => {
    expect(projectOrder({ status: 'cancelled' }, 'order.start').status).toBe('cancelled');
  });
});

describe('steps', () => {
  it('marks only the named step', () => {
    const stepResults = [buildStep({ id: 'step-1' }), buildStep({ id: 'step-2' })];

    const order = projectOrder({ stepResults }, 'order.step', { stepId: 'step-2', outcome: 'ok' });

    expect(order.stepResults).toMatchObject([{ done: false }, { done: true, markedBy: 'user-1' }]);
  });

  it('flags the order when a step fails', () => {
    const change = { stepId: 'step-1', outcome: 'not_ok' };

    expect(projectOrder({ stepResults: [MARKED_STEP] }, 'order.step', change).hasFailedStep).toBe(
      true,
    );
  });

  it('keeps the mark when only the note changes', () => {
    const change = { stepId: 'step-1', note: 'Oil is dark' };

    const order = projectOrder({ stepResults: [MARKED_STEP] }, 'order.step', change);

    expect(order.stepResults).toMatchObject([
      { done: true, markedBy: 'user-2', note: 'Oil is dark' },
    ]);
  });

  it('keeps the note when the mark is removed', () => {
    const change = { stepId: 'step-1', outcome: null };

    const order = projectOrder({ stepResults: [MARKED_STEP] }, 'order.step', change);

    expect(order.stepResults).toMatchObject([{ done: false, markedBy: null, note: 'Topped up' }]);
  });
});

it('changes only the codes in the payload', () => {
  const order = projectOrder({ faultCodeId: 'code-1' }, 'order.codes', { causeCodeId: 'code-2' });

  expect(order).toMatchObject({ faultCodeId: 'code-1', causeCodeId: 'code-2' });
});

describe('closing', () => {
  it('lets a completion replace a cancellation', () => {
    expect(projectOrder({ status: 'cancelled' }, 'order.complete', {})).toMatchObject({
      status: 'done',
      completedBy: 'user-1',
    });
  });

  it('stores the note of a cancellation', () => {
    expect(projectOrder({}, 'order.cancel', { note: 'Sold' })).toMatchObject({
      status: 'cancelled',
      cancelNote: 'Sold',
    });
  });

  it('leaves a done order unchanged', () => {
    expect(projectOrder({ status: 'done' }, 'order.cancel', { note: 'Sold' }).status).toBe('done');
  });

  it.each(['order.complete', 'order.cancel'])('clears toPrint on %s', type => {
    expect(projectOrder({ toPrint: true }, type, {}).toPrint).toBe(false);
  });
});

describe('follow-up orders', () => {
  it('adds a queued follow-up without a number', () => {
    const orders = projectOrders(indexById(), [FOLLOW_UP_CREATION], 'user-1');

    expect(orders.get('order-1')).toMatchObject({
      number: null,
      status: 'open',
      title: 'Check the belt',
      objectId: 'object-1',
    });
  });

  it("keeps the number once the server's order has arrived", () => {
    const storedOrders = indexById(buildOrder({ id: 'order-1', number: 12 }));

    expect(projectOrders(storedOrders, [FOLLOW_UP_CREATION], 'user-1').get('order-1').number).toBe(
      12,
    );
  });

  it('applies later operations to a queued follow-up', () => {
    const operations = [FOLLOW_UP_CREATION, buildOperation('order.start', 'order-1')];

    expect(projectOrders(indexById(), operations, 'user-1').get('order-1').status).toBe(
      'in_progress',
    );
  });
});
