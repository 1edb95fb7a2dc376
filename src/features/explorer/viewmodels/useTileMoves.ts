import { useMemo, useState } from 'react';

import { useToast } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { describeError } from '../../../shared/i18n/errors';
import { useSession } from '../../../shared/session/SessionContext';
import type { Position, Tile } from '../domain/tileLayout';
import { saveTilePosition } from '../services/explorerRequests';

export interface TileMoves {
  /** By object id: the position of `draftTile`, and those whose request is in flight. */
  unsavedPositions: ReadonlyMap<string, Position>;
  /** The tile that the arrow buttons are moving. */
  draftTile: Tile | null;
  setDraftTile: (tile: Tile | null) => void;
  /** Shows the position of `tile` at once, and reverts it if the request fails. */
  saveTile: (tile: Tile) => void;
}

export function useTileMoves(): TileMoves {
  const session = useSession();
  const showToast = useToast();
  const [pendingTiles, setPendingTiles] = useState<readonly Tile[]>([]);
  const [draftTile, setDraftTile] = useState<Tile | null>(null);

  const unsavedPositions = useMemo(() => {
    const tiles = draftTile ? [...pendingTiles, draftTile] : pendingTiles;
    return new Map(tiles.map(({ object, x, y }) => [object.id, { x, y }]));
  }, [pendingTiles, draftTile]);

  function saveTile(tile: Tile): void {
    const { id, name } = tile.object;
    setDraftTile(null);
    setPendingTiles(tiles => [...tiles, tile]);
    saveTilePosition(session, id, tile)
      .catch((error: unknown) =>
        showToast(
          t('explorer.navigator.moveFailed', { name, reason: describeError(error) }),
          'error',
        ),
      )
      .finally(() => setPendingTiles(tiles => tiles.filter(otherTile => otherTile !== tile)));
  }

  return { unsavedPositions, draftTile, setDraftTile, saveTile };
}
