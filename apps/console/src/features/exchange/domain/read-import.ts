import {
  convertContentToObjects,
  type ExchangeObject,
  type ImportedContent,
  MAX_EXCHANGE_FILE_SIZE_BYTES,
  MAX_SHARE_TEXT_LENGTH,
  parseExchangeFile,
  parseShareText,
  separateDuplicates,
  type SharedPosition,
  type ShareObject,
} from '@northing/formats';
import type { MapObject } from '@northing/protocol';
import { err, ok, type Result, ResultAsync } from 'neverthrow';

import { formatDateTime } from '../../../core/i18n/format-time';
import { formatCount, t } from '../../../core/i18n/translate';
import {
  buildNewObject,
  DEFAULT_FIELDS,
  getObjectType,
} from '../../objects/domain/object-type';

export interface ImportCandidates {
  readonly objects: readonly MapObject[];
  /** From "Send my position" messages. Each is also one of `objects`. */
  readonly positions: readonly SharedPosition[];
  /** What the import leaves out or changes, in the user's words. */
  readonly remarks: readonly string[];
}

export async function readImportFile(
  file: File
): Promise<Result<ImportCandidates, string>> {
  if (file.size > MAX_EXCHANGE_FILE_SIZE_BYTES)
    return err(t('import.error.too-large'));

  const buffer = await ResultAsync.fromPromise(file.arrayBuffer(), () =>
    t('exchange.unreadableFile')
  );
  return buffer.andThen((bytes) =>
    parseExchangeFile({ fileName: file.name, bytes: new Uint8Array(bytes) })
      .map(convertFileContent)
      .mapErr(({ code, lineNumber = 1 }) =>
        code === 'no-kml-entry'
          ? t('exchange.mapArchive')
          : t(`import.error.${code}`, { lineNumber })
      )
  );
}

export function readImportText(text: string): Result<ImportCandidates, string> {
  if (text.length > MAX_SHARE_TEXT_LENGTH)
    return err(t('import.error.textTooLarge'));

  const { objects, positions, skippedLines, missingParts, hasTagMismatch } =
    parseShareText(text);
  const shortenedCount = objects.filter(
    (object) => object.isNameShortened
  ).length;
  const remarks = [
    missingParts.length > 0 &&
      t(
        missingParts.length === 1
          ? 'import.missingPart'
          : 'import.missingParts',
        { numbers: missingParts.join(', ') }
      ),
    hasTagMismatch === true && t('import.tagMismatch'),
    shortenedCount > 0 &&
      formatCount('import.warning.name-shortened', shortenedCount),
    ...skippedLines.map(({ lineNumber, reason }) =>
      t('import.skipped', { lineNumber, reason: t(`import.skipped.${reason}`) })
    ),
  ];
  return ok({
    objects: [...objects, ...positions.map(convertPosition)].map(
      buildImportedObject
    ),
    positions,
    remarks: remarks.filter((remark) => remark !== false),
  });
}

/** Returns the `candidates` that the group does not have yet. */
export function omitDuplicates(
  candidates: readonly MapObject[],
  existing: readonly MapObject[]
): MapObject[] {
  const { unique } = separateDuplicates(
    { objects: candidates, routes: [], tracks: [] },
    { objects: existing, routes: [], tracks: [] }
  );
  const uniqueObjects = new Set(unique.objects);
  return candidates.filter((object) => uniqueObjects.has(object));
}

function convertFileContent(content: ImportedContent): ImportCandidates {
  return {
    objects: convertContentToObjects(content).map(buildImportedObject),
    positions: [],
    remarks: [
      ...content.warnings.map(({ code, count }) =>
        formatCount(`import.warning.${code}`, count)
      ),
      ...(content.routes.length > 0 ? [t('exchange.routeRemark')] : []),
      ...(content.tracks.length > 0 ? [t('exchange.trackRemark')] : []),
    ],
  };
}

type ImportedFields = ShareObject & Partial<ExchangeObject>;

function convertPosition({
  name,
  lat,
  lon,
  at,
}: SharedPosition): ImportedFields {
  const note = t('import.position.note', { name, time: formatDateTime(at) });
  return {
    kind: 'point',
    symbol: 'person',
    name,
    note,
    coords: [{ lat, lon }],
  };
}

function buildImportedObject({
  colour,
  note = '',
  ...fields
}: ImportedFields): MapObject {
  const object = buildNewObject({
    ...fields,
    note,
    colour: colour ?? DEFAULT_FIELDS[getObjectType(fields)].colour,
  });
  return { ...object, source: 'imported' };
}
