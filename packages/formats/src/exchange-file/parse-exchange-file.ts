import { MAX_NAME_LENGTH } from '@northing/protocol';
import { err, ok, type Result } from 'neverthrow';

import { ContentBuilder } from '../content/content-builder';
import type { ImportedContent } from '../content/exchange-content';
import { convertToSingleLine, truncateText } from '../content/text-fields';
import {
  type ExchangeFileError,
  MAX_EXCHANGE_FILE_SIZE_BYTES,
  rejectFile,
} from './exchange-file-error';
import { type ParseSteps, scaleProgress } from './parse-steps';
import { readGeoJsonInSteps } from './read-geojson';
import { createGpxConsumer } from './read-gpx';
import { readKmlInSteps } from './read-kml';
import { unpackKmz } from './unpack-kmz';
import { parseXmlInSteps } from './xml-tree';

const SIGNATURE_SIZE_BYTES = 1024;
const KML_ROOT_NAMES = ['kml', 'Document', 'Folder'];

/** The progress at which the XML is parsed, and KML's placemarks remain. */
const PARSED_XML_FRACTION = 0.9;

export interface ExchangeFile {
  readonly fileName: string;
  readonly bytes: Uint8Array;
}

/**
 * Parses a GPX, KML, KMZ or GeoJSON file. The content decides the format,
 * because mail and chat apps rename attachments. An item without a name takes
 * the name of the file.
 */
export function parseExchangeFile(
  file: ExchangeFile
): Result<ImportedContent, ExchangeFileError> {
  const steps = parseExchangeFileInSteps(file);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** `parseExchangeFile` for a caller that shows progress or can cancel. */
export function* parseExchangeFileInSteps(
  file: ExchangeFile
): ParseSteps<ImportedContent> {
  const builder = new ContentBuilder(getDefaultName(file.fileName));
  const result = yield* readFileInSteps(file, builder);
  return result.map(() => builder.buildContent());
}

function* readFileInSteps(
  { fileName, bytes }: ExchangeFile,
  builder: ContentBuilder
): ParseSteps<void> {
  if (bytes.length > MAX_EXCHANGE_FILE_SIZE_BYTES)
    return rejectFile('too-large');

  const signature = new TextDecoder()
    .decode(bytes.subarray(0, SIGNATURE_SIZE_BYTES))
    .trimStart();
  if (signature === '') return rejectFile('empty');
  if (signature.startsWith('PK')) return yield* readKmzInSteps(bytes, builder);
  if (signature.startsWith('<')) return yield* readXmlInSteps(bytes, builder);
  if (signature.startsWith('{'))
    return yield* readGeoJsonInSteps(bytes, builder);

  const isUndecodableText =
    signature.startsWith('\uFFFD') && /\.(gpx|kml|(geo)?json)$/i.test(fileName);
  return rejectFile(isUndecodableText ? 'invalid-encoding' : 'unknown-format');
}

function* readKmzInSteps(
  bytes: Uint8Array,
  builder: ContentBuilder
): ParseSteps<void> {
  const documents = unpackKmz(bytes);
  if (documents.isErr()) return err(documents.error);

  const documentCount = documents.value.length;
  for (const [index, document] of documents.value.entries()) {
    const result = yield* scaleProgress(readXmlInSteps(document, builder), [
      index / documentCount,
      (index + 1) / documentCount,
    ]);
    if (result.isErr()) return result;
  }
  return ok();
}

function* readXmlInSteps(
  bytes: Uint8Array,
  builder: ContentBuilder
): ParseSteps<void> {
  const root = yield* scaleProgress(
    parseXmlInSteps(bytes, createGpxConsumer(builder)),
    [0, PARSED_XML_FRACTION]
  );
  if (root.isErr()) return err(root.error);
  if (root.value.name === 'gpx') return ok();
  if (!KML_ROOT_NAMES.includes(root.value.name)) {
    return rejectFile('unknown-format');
  }
  return yield* scaleProgress(readKmlInSteps(root.value, builder), [
    PARSED_XML_FRACTION,
    1,
  ]);
}

function getDefaultName(fileName: string): string {
  const baseName = convertToSingleLine(fileName.replace(/\.\w+$/, ''));
  return truncateText(baseName, MAX_NAME_LENGTH) || 'Imported';
}
