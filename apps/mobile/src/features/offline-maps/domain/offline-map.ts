import type { RowOrder } from '@northing/formats';
import type { Bounds } from '@northing/geo';

/** Holds one directory per installed map. */
export const MAPS_DIRECTORY = 'maps';

/** Holds the files of an import until it ends. */
export const STAGING_DIRECTORY = 'map-staging';

export interface OfflineMap {
  readonly id: string;
  readonly name: string;
  /** Relative, because the iOS container path changes with an app update. */
  readonly path: string;
  readonly minZoom: number;
  readonly maxZoom: number;
  readonly bounds: Bounds;
  readonly sizeBytes: number;
  readonly active: boolean;
  readonly attribution: string | null;
  readonly tileExtension: string;
  readonly tileSize: number;
  readonly rowOrder: RowOrder;
  readonly isRowOrderStated: boolean;
}

export interface OfflineMapRepository {
  /** Returns the newest map first. */
  listMaps(): Promise<OfflineMap[]>;
  /** Inserts or updates `map`. An active `map` deactivates the others. */
  saveMap(map: OfflineMap): Promise<void>;
  deleteMap(id: string): Promise<void>;
}
