import { sizes } from '@northing/design';
import { RewindIcon } from 'lucide-react';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { Spinner } from '../../../core/components/button';
import { Select } from '../../../core/components/fields';
import { formatDateTime } from '../../../core/i18n/format-time';
import { t } from '../../../core/i18n/translate';
import {
  type Playback,
  REPLAY_SPEEDS,
  type ReplayState,
} from '../domain/replay-store';
import styles from './replay.module.css';
import { useReplayStore } from './replay-context';
import { usePositionHistories } from './use-position-histories';

const FRAME_INTERVAL_MS = 250;

/** Advances a replay, and states that the map shows the past. */
export function ReplayPlayer({
  playback,
}: {
  readonly playback: Playback;
}): ReactNode {
  const replayStore = useReplayStore();
  const { speed, seekTo } = useStore(replayStore);
  const { histories, isLoaded, error } = usePositionHistories(playback);
  const { timeMs, isPlaying } = playback;

  useEffect(() => {
    if (!isPlaying || !isLoaded) return;
    const timer = setTimeout(
      () => seekTo(timeMs + speed * FRAME_INTERVAL_MS),
      FRAME_INTERVAL_MS
    );
    return () => clearTimeout(timer);
  }, [isPlaying, isLoaded, timeMs, speed, seekTo]);

  function describeState(): string {
    if (error) return error.message;
    if (!isLoaded) return t('replay.loading');
    return t(histories.size === 0 ? 'replay.noPositionsAtTime' : 'replay.hint');
  }

  return (
    <div className={styles.player}>
      {isLoaded || error ? (
        <RewindIcon size={sizes.smallIcon} className="warning" />
      ) : (
        <Spinner />
      )}
      <div>
        <strong className="tabular">
          {t('replay.heading', { time: formatDateTime(timeMs) })}
        </strong>
        <p className="secondary">{describeState()}</p>
      </div>
      <Select<ReplayState['speed']>
        className={styles.select}
        aria-label={t('replay.speed')}
        value={speed}
        options={REPLAY_SPEEDS}
        getLabel={(factor) => `${factor}×`}
        onChange={(factor) => replayStore.setState({ speed: factor })}
      />
    </div>
  );
}
