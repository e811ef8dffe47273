import type { ReactNode } from 'react';

import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';

import {
  dismissOvershoot,
  type Guidance,
  listRemainingWaypoints,
  targetNextWaypoint,
} from '../../domain/guidance';
import { formatWaypointName } from '../route-text';
import { useRoutesFeature } from '../routes-context';
import { ChoiceButtons } from './_choice-buttons';

/** Not a dialog, so that the map stays usable while the user decides. */
export function OvershootQuestion({
  guidance,
}: {
  readonly guidance: Guidance;
}): ReactNode {
  const { updateGuidance } = useRoutesFeature().guidanceController;
  const [target, next] = listRemainingWaypoints(guidance);
  if (target === undefined || next === undefined) return null;

  return (
    <>
      <Text role="alert" variant="secondaryStrong" color="warning">
        {t('guidance.overshoot.question', {
          name: formatWaypointName(target.name, target.number),
          next: formatWaypointName(next.name, next.number),
        })}
      </Text>
      <ChoiceButtons
        secondaryAction={{
          label: t('guidance.overshoot.decline'),
          onPress: () => updateGuidance(dismissOvershoot),
        }}
        primaryAction={{
          label: t('guidance.overshoot.confirm'),
          onPress: () => updateGuidance(targetNextWaypoint),
        }}
      />
    </>
  );
}
