import { radius, sizes, spacing } from '@northing/design';
import { formatDistance } from '@northing/geo';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeSelector } from '@/core/clock/use-time-selector';
import { IconButton } from '@/core/components/icon-button';
import { Text } from '@/core/components/text';
import { preventUnitWrapping } from '@/core/i18n/prevent-unit-wrapping';
import { formatCount, t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/theme-context';
import { useLimits } from '@/features/licence/presentation/licence-context';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { formatDuration } from '../../domain/format-duration';
import { calculateElapsedSec, type Recording } from '../../domain/recording';
import { useRecorderState } from '../tracks-context';
import { useRecorderActions } from '../use-recorder-actions';
import { GapNotice } from './_gap-notice';
import { RecoveryOffer } from './_recovery-offer';

interface RecordingRowProps {
  /** A control after the pause button. */
  readonly trailing?: ReactNode;
}

/** The figures and the controls of the unfinished track, if there is one. */
export function RecordingRow({ trailing }: RecordingRowProps): ReactNode {
  const palette = usePalette();
  const { startRecording, pauseRecording } = useRecorderActions();
  const recording = useRecorderState((state) => state.recording);
  const isInterrupted = useRecorderState((state) => state.isInterrupted);
  if (recording === null) return null;

  const isPaused = recording.track.state === 'paused';
  const dotColor = isPaused ? palette.stale : palette.track;
  return (
    <>
      <View style={styles.row}>
        <View style={[styles.dot, { backgroundColor: dotColor }]} />
        <RecordingFigures recording={recording} />
        {!isInterrupted && (
          <>
            <IconButton
              variant="plain"
              icon={isPaused ? Play : Pause}
              label={t(`tracks.recorder.${isPaused ? 'resume' : 'pause'}`)}
              onPress={isPaused ? startRecording : pauseRecording}
            />
            {trailing}
          </>
        )}
      </View>
      {isInterrupted ? <RecoveryOffer /> : <GapNotice recording={recording} />}
    </>
  );
}

function RecordingFigures({
  recording,
}: {
  readonly recording: Recording;
}): ReactNode {
  const units = useSetting('units');
  const { trackDurationSec } = useLimits();
  const duration = useTimeSelector((nowMs) =>
    formatDuration(calculateElapsedSec(recording, nowMs))
  );
  const { state, distanceM, pointCount } = recording.track;

  return (
    <View accessible style={styles.figures}>
      <Text variant="heading" isTabular>
        {state === 'paused'
          ? t('tracks.recorder.pausedAt', { duration })
          : duration}
      </Text>
      {Number.isFinite(trackDurationSec) && (
        <Text variant="secondary" isTabular>
          {t('tracks.recorder.ofLimit', {
            limit: formatDuration(trackDurationSec),
          })}
        </Text>
      )}
      <Text variant="secondary" color="secondaryText" isTabular>
        {preventUnitWrapping(
          t('tracks.recorder.figures', {
            distance: formatDistance(distanceM, units),
            points: formatCount('tracks.pointCount', pointCount),
          })
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.mapButton,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  dot: {
    width: sizes.statusDot,
    height: sizes.statusDot,
    marginRight: spacing.md,
    borderRadius: radius.round,
  },
  figures: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
