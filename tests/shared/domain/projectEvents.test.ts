import { buildEvent } from '../../../dev/fakeApi/records';
import { projectEvents } from '../../../src/shared/domain/projectEvents';
import {
  buildEventCreation,
  buildOperation,
  indexById,
  RECORDED_AT,
} from '../../support/operations';

const VOIDING = buildOperation('event.void', 'event-1', { reason: 'Wrong machine' });

function projectEvent(storedEvents, operations) {
  return projectEvents(indexById(...storedEvents), operations, 'user-1').get('event-1');
}

it('returns the same map without operations', () => {
  const events = indexById(buildEvent());

  expect(projectEvents(events, [], 'user-1')).toBe(events);
});

it('adds a queued event with its author', () => {
  const event = projectEvent([], [buildEventCreation('event-1')]);

  expect(event).toMatchObject({ description: 'Replaced the belt', createdBy: 'user-1' });
});

it('links a queued event to its follow-up order', () => {
  const followUp = { id: 'order-1', title: 'Check the belt', dueDate: '2027-03-08' };

  const event = projectEvent([], [buildEventCreation('event-1', { followUp })]);

  expect(event.followUpOrderId).toBe('order-1');
});

it("prefers the server's event to its acknowledged creation", () => {
  const storedEvent = buildEvent({ id: 'event-1' });

  expect(projectEvent([storedEvent], [buildEventCreation('event-1')])).toBe(storedEvent);
});

it('voids an event that is still in the queue', () => {
  const event = projectEvent([], [buildEventCreation('event-1'), VOIDING]);

  expect(event).toMatchObject({
    voidedAt: RECORDED_AT,
    voidedBy: 'user-1',
    voidReason: 'Wrong machine',
  });
});

it('ignores the voiding of an unknown event', () => {
  expect(projectEvent([], [VOIDING])).toBeUndefined();
});

it('does not modify the confirmed events', () => {
  const events = indexById(buildEvent({ id: 'event-1' }));

  projectEvents(events, [VOIDING], 'user-1');

  expect(events.get('event-1').voidedAt).toBeNull();
});
