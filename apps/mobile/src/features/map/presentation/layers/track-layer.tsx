import { memo, type ReactNode } from 'react';

import type { TrackLine } from '@/features/tracks/domain/track-line';
import {
  useRecordingLine,
  useShownTrack,
} from '@/features/tracks/presentation/tracks-context';

import { useMapPalette } from '../use-map-palette';
import { CulledLine } from './culled-shapes';

const RECORDING_WIDTH_DP = 4;
const SHOWN_TRACK_WIDTH_DP = 3;

/** Draws the recording, and the finished track that the user chose to show. */
export function TrackLayer(): ReactNode {
  const shownTrack = useShownTrack();
  const recordingLine = useRecordingLine();

  return (
    <>
      {shownTrack && (
        <ChunkedLine line={shownTrack.line} width={SHOWN_TRACK_WIDTH_DP} />
      )}
      {recordingLine && (
        <ChunkedLine line={recordingLine} width={RECORDING_WIDTH_DP} />
      )}
    </>
  );
}

interface ChunkedLineProps {
  readonly line: TrackLine;
  readonly width: number;
}

function ChunkedLine({ line, width }: ChunkedLineProps): ReactNode {
  const color = useMapPalette().track;
  return (
    <>
      <ClosedChunks chunks={line.closedChunks} color={color} width={width} />
      <CulledLine positions={line.openChunk} color={color} width={width} />
    </>
  );
}

interface ClosedChunksProps {
  readonly chunks: TrackLine['closedChunks'];
  readonly color: string;
  readonly width: number;
}

/** Memoized, so that a new point renders the open chunk alone. */
const ClosedChunks = memo(function ClosedChunks({
  chunks,
  color,
  width,
}: ClosedChunksProps): ReactNode {
  return chunks.map((chunk, index) => (
    <CulledLine key={index} positions={chunk} color={color} width={width} />
  ));
});
