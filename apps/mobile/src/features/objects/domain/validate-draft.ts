import { convertToSingleLine } from '@northing/formats';
import {
  type EditableFields,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_VERTEX_COUNT,
  MIN_VERTEX_COUNTS,
} from '@northing/protocol';
import { err, ok, type Result } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

import { applyCoordinateText } from './edit-vertices';
import { getDraftCoords, type ObjectDraft } from './object-draft';

export interface DraftErrors {
  readonly name?: AppError;
  readonly coordinate?: AppError;
  readonly note?: AppError;
}

/** Returns the fields to store. `name` may be empty. */
export function validateDraft(
  draft: ObjectDraft
): Result<EditableFields, DraftErrors> {
  const appliedDraft = applyCoordinateText(draft);
  const fields: EditableFields = {
    kind: draft.kind,
    name: convertToSingleLine(draft.name),
    symbol: draft.symbol,
    colour: draft.colour,
    note: draft.note.trim(),
    groupId: draft.groupId,
    coords: getDraftCoords(appliedDraft.unwrapOr(draft)),
  };
  const errors: DraftErrors = {
    name: findLengthError(fields.name, MAX_NAME_LENGTH),
    coordinate: appliedDraft.isErr()
      ? appliedDraft.error
      : findVertexCountError(fields),
    note: findLengthError(fields.note, MAX_NOTE_LENGTH),
  };
  return Object.values(errors).some(Boolean) ? err(errors) : ok(fields);
}

function findLengthError(
  text: string,
  maxLength: number
): AppError | undefined {
  if (text.length <= maxLength) return undefined;
  return {
    textKey: 'objects.error.tooLong',
    values: { maxLength, length: text.length },
  };
}

function findVertexCountError({
  kind,
  symbol,
  coords,
}: EditableFields): AppError | undefined {
  if (coords.length > MAX_VERTEX_COUNT) {
    return { textKey: 'objects.error.tooManyVertices' };
  }
  const isEmergency = kind === 'point' && symbol === 'emergency';
  if (isEmergency || coords.length >= MIN_VERTEX_COUNTS[kind]) return undefined;
  return { textKey: `objects.error.tooFewVertices.${kind}` };
}
