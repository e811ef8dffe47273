import { calculateBounds } from '@northing/geo';
import type { MapObject } from '@northing/protocol';
import { impactAsync } from 'expo-haptics';

import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { showOnMap } from '@/core/navigation/show-on-map';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';

import type { RawReading } from '../../domain/reading';
import { useRangeFinderFeature } from '../range-finder-context';

interface MarkTargetMutation {
  readonly submit: (reading: RawReading | null) => void;
  readonly isPending: boolean;
}

/** Marks a target and stays on the screen, ready for the next shot. */
export function useMarkTarget(): MarkTargetMutation {
  const { toasts } = useCore();
  const { markTarget } = useRangeFinderFeature();

  return useResultMutation({
    run: markTarget,
    onSuccess: (point) => {
      if (point === null) return;

      void impactAsync();
      toasts.showMessage(t('rangeFinder.marked', { name: point.name }), {
        label: t('rangeFinder.showOnMap'),
        onPress: () => showTarget(point),
      });
    },
  });
}

export function showTarget({ id, coords }: MapObject): void {
  const bounds = calculateBounds(coords);
  if (bounds !== null) showOnMap({ bounds, selection: { type: 'object', id } });
}
