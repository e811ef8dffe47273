export interface MapArchiveError {
  readonly code:
    | 'corrupt'
    | 'empty'
    | 'too-many-entries'
    | 'unsafe-path'
    | 'no-tiles'
    | 'multiple-tile-sets'
    | 'unsupported-projection'
    | 'invalid-metadata'
    | 'invalid-tile';
  /** Quotes no entry path, because a tile path is a position. */
  readonly message: string;
}
