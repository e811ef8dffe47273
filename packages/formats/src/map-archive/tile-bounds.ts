import {
  type Bounds,
  calculateBounds,
  unprojectFromMercator,
} from '@northing/geo';

import type { Tile } from './tile-listing';

/** `xyz` counts rows from the north, `tms` from the south. */
export type RowOrder = 'xyz' | 'tms';

/** Returns the extent of the tiles at `zoom`, read in XYZ row order. */
export function calculateTileBounds(
  tiles: readonly Tile[],
  zoom: number
): Bounds {
  const gridSize = 2 ** zoom;
  const columns = new Set<number>();
  let minRow = gridSize;
  let maxRow = 0;
  for (const tile of tiles) {
    if (tile.zoom !== zoom) continue;
    columns.add(tile.column);
    minRow = Math.min(minRow, tile.row);
    maxRow = Math.max(maxRow, tile.row);
  }

  const northWestCorners = calculateBounds(
    [...columns].map((column) =>
      unprojectFromMercator({ x: column / gridSize, y: minRow / gridSize })
    )
  );
  if (northWestCorners === null) {
    throw new Error(`tiles contains no tile at zoom ${zoom}`);
  }
  return {
    n: northWestCorners.n,
    s: unprojectFromMercator({ x: 0, y: (maxRow + 1) / gridSize }).lat,
    e: northWestCorners.e + 360 / gridSize,
    w: northWestCorners.w,
  };
}

/** Returns the extent of the same tiles in the other row order. */
export function flipBoundsRows(bounds: Bounds): Bounds {
  return { ...bounds, n: -bounds.s, s: -bounds.n };
}
