import { strFromU8 } from 'fflate';
import { err, fromThrowable, ok, type Result } from 'neverthrow';
import { z } from 'zod';

import { convertHtmlToText } from '../content/html-text';
import { convertToSingleLine } from '../content/text-fields';
import type { MapArchiveError } from './map-archive-error';
import type { RowOrder } from './tile-bounds';

/** What an archive states about its tiles. An unstated field is absent. */
export interface TileMetadata {
  readonly name?: string;
  readonly attribution?: string;
  readonly rowOrder?: RowOrder;
}

const optionalTextSchema = z
  .string()
  .overwrite(convertToSingleLine)
  .min(1)
  .optional()
  .catch(undefined);

const metadataJsonSchema = z.object({
  // A name that is not UTF-8 decodes to U+FFFD, and the file name replaces it.
  name: optionalTextSchema.transform((name) =>
    name?.includes('\uFFFD') ? undefined : name
  ),
  attribution: optionalTextSchema,
  // Guessing at an unknown scheme could draw the map in the wrong hemisphere.
  scheme: optionalTextSchema
    .transform((scheme) => scheme?.toLowerCase())
    .pipe(z.enum(['xyz', 'tms']).optional()),
  profile: optionalTextSchema,
});

const PROJECTION_ERROR: MapArchiveError = {
  code: 'unsupported-projection',
  message: 'the tile profile must be Web Mercator',
};

/** Parses `metadata.json` in TileJSON or mb-util form. */
export function parseMetadataJson(
  bytes: Uint8Array
): Result<TileMetadata, MapArchiveError> {
  const parseJson = fromThrowable(
    () => metadataJsonSchema.parse(JSON.parse(strFromU8(bytes))),
    (): MapArchiveError => ({
      code: 'invalid-metadata',
      message:
        'metadata.json must be a JSON object in UTF-8, with scheme xyz or tms',
    })
  );

  return parseJson().andThen(({ name, attribution, scheme, profile }) =>
    isMercatorProfile(profile)
      ? ok({
          name,
          // TileJSON permits HTML in `attribution`.
          attribution:
            attribution && convertToSingleLine(convertHtmlToText(attribution)),
          rowOrder: scheme,
        })
      : err(PROJECTION_ERROR)
  );
}

/** Parses `tilemapresource.xml`, whose presence states the TMS row order. */
export function parseTileMapResource(
  bytes: Uint8Array
): Result<TileMetadata, MapArchiveError> {
  const profile = /\bprofile\s*=\s*["']([^"']*)/.exec(strFromU8(bytes))?.[1];
  return isMercatorProfile(profile)
    ? ok({ rowOrder: 'tms' })
    : err(PROJECTION_ERROR);
}

function isMercatorProfile(profile: string | undefined): boolean {
  return profile === undefined || /mercator/i.test(profile);
}
