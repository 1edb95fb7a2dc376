import { buildEvent, buildObject, buildOrder, buildResource } from '../../../dev/fakeApi/records';
import {
  buildEventEntry,
  buildOrderEntry,
  buildTimeline,
  mergeEntries,
} from '../../../src/features/objects/domain/history';
import {
  buildFormInput,
  buildNewObjectValues,
  objectSchema,
} from '../../../src/features/objects/domain/objectForm';
import { listSubtree } from '../../../src/features/objects/domain/subtree';
import { buildTrends, mergeReadings } from '../../../src/features/objects/domain/trends';

describe('buildTimeline', () => {
  it('dates a done order by its completion', () => {
    const order = buildOrder({
      id: 'order',
      createdAt: '2027-01-04T08:00:00Z',
      completedAt: '2027-01-20T08:00:00Z',
    });
    const event = buildEvent({ id: 'event', occurredAt: '2027-01-10T08:00:00Z' });

    const timeline = buildTimeline([buildEventEntry(event), buildOrderEntry(order)]);

    expect(timeline.map(item => item.id)).toEqual(['order', 'event']);
  });

  it('separates the same month of two years', () => {
    const entries = ['2027-01-20', '2027-01-10', '2026-01-15'].map(day =>
      buildEventEntry(buildEvent({ occurredAt: `${day}T08:00:00Z` })),
    );

    expect(buildTimeline(entries).map(item => item.isFirstOfMonth)).toEqual([true, false, true]);
  });
});

describe('mergeEntries', () => {
  const windowStart = Date.parse('2026-12-01T00:00:00Z');
  const serverDetails = { resources: [], attachmentCount: 2 };

  it('prefers the stored entry of a replicated record', () => {
    const event = buildEvent({ receivedAt: '2027-01-04T08:00:00Z' });
    const storedEntry = buildEventEntry({ ...event, voidedAt: '2027-02-01T08:00:00Z' });
    const serverEntry = { ...buildEventEntry(event), serverDetails };

    expect(mergeEntries([storedEntry], [serverEntry], windowStart)).toEqual([storedEntry]);
  });

  it("keeps the server's details of a stored record that is older than the replica", () => {
    const storedEntry = buildEventEntry(buildEvent({ receivedAt: '2026-05-04T08:00:00Z' }));

    const [entry] = mergeEntries([storedEntry], [{ ...storedEntry, serverDetails }], windowStart);

    expect(entry.serverDetails.attachmentCount).toBe(2);
  });
});

describe('trends', () => {
  const reading = buildResource({
    kind: 'measurement',
    measurementName: 'Pressure',
    measuredValue: '7',
    unit: 'bar',
  });
  const serverSeries = [{ measurementName: 'Pressure', unit: 'bar', readings: [reading] }];

  it('never joins different units', () => {
    const trends = buildTrends([{ ...reading, unit: 'psi' }, reading]);

    expect(trends.map(trend => trend.readings.map(({ unit }) => unit))).toEqual([['bar'], ['psi']]);
  });

  it('sorts readings oldest first', () => {
    const olderReading = { ...reading, measuredValue: '6', recordedAt: '2026-01-04T08:00:00Z' };

    const [trend] = buildTrends([reading, olderReading]);

    expect(trend.readings.map(({ measuredValue }) => measuredValue)).toEqual(['6', '7']);
  });

  it("prefers a stored correction to the server's reading", () => {
    const readings = mergeReadings([{ ...reading, measuredValue: '8' }], serverSeries, new Set());

    expect(readings.map(({ measuredValue }) => measuredValue)).toEqual(['8']);
  });

  it("drops a server's reading that was removed from its stored parent", () => {
    expect(mergeReadings([], serverSeries, new Set([reading.parentId]))).toEqual([]);
  });
});

describe('listSubtree', () => {
  it('lists descendants depth first', () => {
    const objects = [
      buildObject({ id: 'site' }),
      buildObject({ id: 'hall-a', parentId: 'site' }),
      buildObject({ id: 'hall-b', parentId: 'site' }),
      buildObject({ id: 'pump', parentId: 'hall-a' }),
      buildObject({ id: 'depot' }),
    ];

    const subtree = listSubtree(objects, objects[0]);

    expect(subtree.map(({ id }) => id)).toEqual(['site', 'hall-a', 'pump', 'hall-b']);
  });

  it('terminates on a cycle', () => {
    const objects = [
      buildObject({ id: 'a', parentId: 'b' }),
      buildObject({ id: 'b', parentId: 'a' }),
    ];

    expect(listSubtree(objects, objects[0]).map(({ id }) => id)).toEqual(['a', 'b']);
  });
});

describe('the object form', () => {
  it.each([
    ['-1', '0', 'Enter a number from 0 to 1,000,000.'],
    ['1000001', '0', 'Enter a number from 0 to 1,000,000.'],
    ['left', '0', 'Enter a number with at most 6 decimals.'],
    ['16', '', 'Fill in both, or neither.'],
  ])('rejects the position "%s", "%s"', (navX, navY, message) => {
    const result = objectSchema.safeParse({ ...buildFormInput(buildObject()), navX, navY });

    expect(result.error.issues.map(issue => issue.message)).toEqual([message]);
  });

  it.each([
    ['site', 'building'],
    ['building', 'machine'],
    ['machine', 'assembly'],
  ])('presets the child of a %s as %s', (parentType, expectedType) => {
    expect(buildNewObjectValues(buildObject({ type: parentType })).type).toBe(expectedType);
  });
});
