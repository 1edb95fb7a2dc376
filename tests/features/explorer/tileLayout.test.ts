import { buildObject } from '../../../dev/fakeApi/records';
import { layOutTiles, translatePosition } from '../../../src/features/explorer/domain/tileLayout';

/** Lays out the siblings a to d, and returns their `[x, y]` by id. */
function computePositions(valuesById = {}, unsavedPositions = undefined) {
  const siblings = [...'abcd'].map(id => buildObject({ id, ...valuesById[id] }));
  const tiles = layOutTiles(siblings, unsavedPositions);
  return Object.fromEntries(tiles.map(({ object, x, y }) => [object.id, [x, y]]));
}

it('lays out never-dragged tiles in two columns', () => {
  expect(computePositions()).toEqual({ a: [16, 16], b: [176, 16], c: [16, 152], d: [176, 152] });
});

it('moves no other tile when one is dragged to a free area', () => {
  const positions = computePositions({ a: { navX: 40, navY: 400 } });

  expect(positions).toEqual({ a: [40, 400], b: [176, 16], c: [16, 152], d: [176, 152] });
});

it('moves a covered tile to the cell that the dragged tile left', () => {
  const positions = computePositions({ a: { navX: 190, navY: 160 } });

  expect(positions).toEqual({ a: [190, 160], b: [176, 16], c: [16, 152], d: [16, 16] });
});

it('moves a second covered tile to the first uncovered cell after the grid', () => {
  const positions = computePositions({ a: { navX: 100, navY: 200 } });

  expect(positions).toEqual({ a: [100, 200], b: [176, 16], c: [16, 16], d: [16, 424] });
});

it('keeps a displaced tile in its cell when a later drag displaces another', () => {
  const firstDrag = { c: { navX: 60, navY: 152, version: 2 } };
  const secondDrag = { a: { navX: 60, navY: 16, version: 3 } };

  const positions = [
    computePositions(firstDrag).d,
    computePositions({ ...firstDrag, ...secondDrag }).d,
  ];

  expect(positions).toEqual([
    [16, 288],
    [16, 288],
  ]);
});

it('treats the origin as a saved position', () => {
  expect(computePositions({ a: { navX: 0, navY: 0 } }).a).toEqual([0, 0]);
});

it('prefers an unsaved position to the saved one', () => {
  const unsavedPositions = new Map([['a', { x: 500, y: 600 }]]);

  expect(computePositions({ a: { navX: 0, navY: 0 } }, unsavedPositions).a).toEqual([500, 600]);
});

it('clamps a translated position to the canvas', () => {
  expect(translatePosition({ x: 16, y: 16 }, { x: -50, y: 20 })).toEqual({ x: 0, y: 36 });
});
