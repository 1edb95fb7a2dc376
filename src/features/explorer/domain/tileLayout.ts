/** Canvas geometry, in points. None of it depends on the screen, so all phones show one layout. */
import type { MaintenanceObject } from '../../../shared/api/types';
import { sortBy } from '../../../shared/domain/collections';

export interface Position {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Tile extends Position {
  object: MaintenanceObject;
}

export const TILE_SIZE: Size = { width: 148, height: 124 };
export const CANVAS_MARGIN = 16;

const COLUMN_COUNT = 2;
const CELL_GAP = 12;
const CELL_WIDTH = TILE_SIZE.width + CELL_GAP;
const CELL_HEIGHT = TILE_SIZE.height + CELL_GAP;

function getCellPosition(cellIndex: number): Position {
  return {
    x: CANVAS_MARGIN + (cellIndex % COLUMN_COUNT) * CELL_WIDTH,
    y: CANVAS_MARGIN + Math.floor(cellIndex / COLUMN_COUNT) * CELL_HEIGHT,
  };
}

/** Returns whether any part of a tile at `position` is inside `area`. */
export function isTileInArea(position: Position, area: Position & Size): boolean {
  return (
    position.y < area.y + area.height &&
    position.y + TILE_SIZE.height > area.y &&
    position.x < area.x + area.width &&
    position.x + TILE_SIZE.width > area.x
  );
}

/** A tile at `position` can overlap the cells of two adjacent rows. */
function getCoveredCellIndexes(position: Position): number[] {
  const firstRow = Math.max(0, Math.floor((position.y - CANVAS_MARGIN) / CELL_HEIGHT));
  const area = { ...position, ...TILE_SIZE };
  return Array.from(
    { length: 2 * COLUMN_COUNT },
    (_, offset) => firstRow * COLUMN_COUNT + offset,
  ).filter(cellIndex => isTileInArea(getCellPosition(cellIndex), area));
}

function getSavedPosition({ navX, navY }: MaintenanceObject): Position | undefined {
  return navX === null || navY === null ? undefined : { x: navX, y: navY };
}

/** Returns the positions that users chose, by index in `siblings`, the oldest change first. */
function getManualPositions(
  siblings: readonly MaintenanceObject[],
  unsavedPositions: ReadonlyMap<string, Position>,
): Map<number, Position> {
  const entries = siblings.flatMap((object, index) => {
    const unsavedPosition = unsavedPositions.get(object.id);
    const position = unsavedPosition ?? getSavedPosition(object);
    return position
      ? { index, position, version: unsavedPosition ? Infinity : object.version }
      : [];
  });
  return new Map(
    sortBy(entries, entry => entry.version).map(({ index, position }) => [index, position]),
  );
}

/**
 * Each sibling owns the grid cell of its index, even after it is dragged, so a drag shifts no other
 * tile. Only a never-dragged tile whose cell is covered is displaced: to the cell of the tile that
 * covers it if that is free, and otherwise to the end of the grid.
 */
export function layOutTiles(
  siblings: readonly MaintenanceObject[],
  unsavedPositions: ReadonlyMap<string, Position> = new Map(),
): Tile[] {
  const manualPositions = getManualPositions(siblings, unsavedPositions);
  const occupiedCells = new Set([...manualPositions.values()].flatMap(getCoveredCellIndexes));
  let overflowCellIndex = siblings.length;

  function allocateCell(preferredIndex: number): Position {
    let cellIndex = preferredIndex;
    while (occupiedCells.has(cellIndex)) {
      cellIndex = overflowCellIndex++;
    }
    occupiedCells.add(cellIndex);
    return getCellPosition(cellIndex);
  }

  const positions = new Map(manualPositions);
  for (const [index, position] of manualPositions) {
    for (const coveredIndex of getCoveredCellIndexes(position)) {
      if (coveredIndex < siblings.length && !positions.has(coveredIndex)) {
        positions.set(coveredIndex, allocateCell(index));
      }
    }
  }
  return siblings.map((object, index) => ({
    ...(positions.get(index) ?? getCellPosition(index)),
    object,
  }));
}

/** The result has whole, non-negative coordinates. */
export function translatePosition(position: Position, translation: Position): Position {
  'worklet';
  return {
    x: Math.max(0, Math.round(position.x + translation.x)),
    y: Math.max(0, Math.round(position.y + translation.y)),
  };
}

export function measureCanvas(tiles: readonly Tile[]): Size {
  const maxX = tiles.reduce((max, tile) => Math.max(max, tile.x), 0);
  const maxY = tiles.reduce((max, tile) => Math.max(max, tile.y), 0);
  return {
    width: maxX + TILE_SIZE.width + CANVAS_MARGIN,
    height: maxY + TILE_SIZE.height + CANVAS_MARGIN,
  };
}

export function findTopmostTile(tiles: readonly Tile[]): Tile | undefined {
  return sortBy(tiles, tile => tile.y)[0];
}
