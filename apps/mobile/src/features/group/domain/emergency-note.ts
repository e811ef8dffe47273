import { MAX_NOTE_LENGTH } from '@northing/protocol';

const SEPARATOR = '. ';

interface NoteReplacement {
  readonly earlierNotes: readonly string[];
  readonly nextNote: string;
}

export function joinNotes(...notes: string[]): string {
  return notes.filter(Boolean).join(SEPARATOR);
}

/** Replaces the generated part of `note`, and keeps what a person wrote. */
export function replaceGeneratedNote(
  note: string,
  { earlierNotes, nextNote }: NoteReplacement
): string {
  // One earlier note can be part of another, so the longest is removed first.
  const sortedNotes = earlierNotes
    .filter(Boolean)
    .sort((a, b) => b.length - a.length);
  let writtenNote = note;
  for (const earlierNote of sortedNotes) {
    writtenNote = writtenNote
      .replace(earlierNote + SEPARATOR, '')
      .replace(earlierNote, '')
      .trim();
  }
  const fullNote = joinNotes(nextNote, writtenNote);
  return fullNote.length <= MAX_NOTE_LENGTH ? fullNote : writtenNote;
}
