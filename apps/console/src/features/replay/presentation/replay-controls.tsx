import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { PauseIcon, PlayIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button, IconButton } from '../../../core/components/button';
import { Select } from '../../../core/components/fields';
import { useCore } from '../../../core/core-context';
import { formatDateTime } from '../../../core/i18n/format-time';
import { t } from '../../../core/i18n/translate';
import { useApiMutation } from '../../../core/server-calls/use-api-mutation';
import { useAccount } from '../../account/presentation/account-context';
import { useSessionStatus } from '../../group/presentation/group-context';
import { type PeriodHours, PERIODS_HOURS } from '../domain/replay-store';
import styles from './replay.module.css';
import { useReplayStore } from './replay-context';

const SLIDER_STEP_MS = 10_000;

export function ReplayControls(): ReactNode {
  const { toasts } = useCore();
  const replayStore = useReplayStore();
  const { playback, periodHours, seekTo, setPlaying } = useStore(replayStore);
  const nowMs = useSessionStatus('nowMs');
  const { timeMs = nowMs, endMs = nowMs, isPlaying = false } = playback ?? {};
  const periodMs = hoursToMilliseconds(periodHours);

  const { mutate: playFromFirstReport } = useApiMutation({
    call: (api) =>
      api.getPositionHistory({
        from: new Date(endMs - periodMs).toISOString(),
      }),
    onSuccess: ({ positions: [firstReport] }) => {
      if (!firstReport) return toasts.showMessage(t('replay.noPositions'));
      seekTo(Date.parse(firstReport.at));
      setPlaying(true);
    },
  });

  return (
    <fieldset
      className={styles.controls}
      aria-label={t('replay.title')}
      data-live={playback === null}
      disabled={!useAccount().subscriptionActive}
    >
      <IconButton
        icon={isPlaying ? PauseIcon : PlayIcon}
        label={t(isPlaying ? 'replay.pause' : 'replay.play')}
        onClick={() =>
          playback ? setPlaying(!isPlaying) : playFromFirstReport()
        }
      />
      <Select<PeriodHours>
        className={styles.select}
        aria-label={t('replay.period')}
        value={periodHours}
        options={PERIODS_HOURS}
        getLabel={(hours) => t(`replay.period.${hours}`)}
        onChange={(hours) => replayStore.setState({ periodHours: hours })}
      />
      <input
        type="range"
        className={styles.slider}
        aria-label={t('replay.time')}
        aria-valuetext={playback ? formatDateTime(timeMs) : t('replay.now')}
        min={-periodMs}
        max={0}
        step={SLIDER_STEP_MS}
        value={timeMs - endMs}
        onChange={({ target }) =>
          seekTo(
            target.valueAsNumber < 0 ? endMs + target.valueAsNumber : Infinity
          )
        }
      />
      <Button
        variant={playback ? 'primary' : 'toggle'}
        label={t('replay.now')}
        onClick={() => seekTo(Infinity)}
      />
    </fieldset>
  );
}
