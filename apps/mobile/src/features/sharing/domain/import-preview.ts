import { type ExchangeTrack, normalizeText } from '@northing/formats';
import { err } from 'neverthrow';

import type { AppResult } from '@/core/errors/app-error';
import type { TracksStore } from '@/features/tracks/domain/tracks-store';

import { type ImportDraft, isDraftEmpty } from './import-draft';
import { loadTracks } from './load-tracks';

export interface ImportPreview {
  /** `null` for text. */
  readonly fileName: string | null;
  readonly draft: ImportDraft;
  /** The stored tracks that a track of `draft` can duplicate. */
  readonly sameNameTracks: readonly ExchangeTrack[];
}

export async function buildPreview(
  { draft, fileName }: Omit<ImportPreview, 'sameNameTracks'>,
  tracks: TracksStore
): AppResult<ImportPreview> {
  if (isDraftEmpty(draft)) return err({ textKey: 'import.error.nothingFound' });

  const names = new Set(draft.tracks.map(({ name }) => normalizeText(name)));
  const summaries = [...tracks.store.getState().tracksById.values()].filter(
    ({ name }) => names.has(normalizeText(name))
  );
  const loaded = await loadTracks(summaries, tracks);
  return loaded.map((sameNameTracks) => ({ draft, fileName, sameNameTracks }));
}
