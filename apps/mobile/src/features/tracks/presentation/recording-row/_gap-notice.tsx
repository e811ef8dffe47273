import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactNode } from 'react';

import { useTimeSelector } from '@/core/clock/use-time-selector';
import { Notice } from '@/core/components/notice';
import { t } from '@/core/i18n/translate';
import { useFreshFix } from '@/features/location/presentation/location-context';

import { isFixAccurate } from '../../domain/append-fix';
import { formatDuration } from '../../domain/format-duration';
import { getLastActivityMs, type Recording } from '../../domain/recording';

/** Shorter gaps are normal under trees and bridges. */
const MIN_REPORTED_GAP_SEC = 30;

/** Says for how long and why a running recording has gained no point. */
export function GapNotice({
  recording,
}: {
  readonly recording: Recording;
}): ReactNode {
  const fix = useFreshFix();
  const duration = useTimeSelector((nowMs) => {
    const gapSec = (nowMs - (getLastActivityMs(recording) ?? nowMs)) / 1000;
    return gapSec < MIN_REPORTED_GAP_SEC ? null : formatDuration(gapSec);
  });
  if (duration === null) return null;

  const cause = fix === null || isFixAccurate(fix) ? 'noFix' : 'inaccurate';
  return (
    <Notice
      icon={Satellite}
      color="warning"
      message={t(`tracks.recorder.${cause}`, { duration })}
    />
  );
}
