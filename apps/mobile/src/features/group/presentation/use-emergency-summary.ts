import type { MapObject } from '@northing/protocol';

import { t } from '@/core/i18n/translate';
import { useObjectsState } from '@/features/objects/presentation/objects-context';

import { useEmergencyState } from './group-context';
import type { MapTarget } from './use-go-to';
import { useLegTo } from './use-leg-to';
import { useAgeLabel } from './use-report-age';

interface EmergencySummary {
  readonly title: string;
  readonly detail: string;
  /** `null` for another person's emergency. */
  readonly ownStatus: 'waiting' | 'sent' | null;
  /** `null` for the user's own emergency and for one without a position. */
  readonly target: MapTarget | null;
}

export function getEmergencyTarget({
  id,
  name,
  coords: [position],
}: MapObject): MapTarget | null {
  return position ? { targetId: id, name, position } : null;
}

export function useEmergencySummary(emergency: MapObject): EmergencySummary {
  const { id, name, note, coords, createdAt } = emergency;
  const isOwn = useEmergencyState().ownEmergency?.id === id;
  const status = useObjectsState(({ pendingById }) =>
    pendingById.has(id) ? 'waiting' : 'sent'
  );
  const target = isOwn ? null : getEmergencyTarget(emergency);
  const leg = useLegTo(target?.position);
  const positionUnknown = t('objects.positionUnknown');
  const details = [
    t('emergency.raisedAgo', { age: useAgeLabel(createdAt) }),
    coords.length === 0 && !note.includes(positionUnknown) && positionUnknown,
    leg?.distance,
    leg?.bearing,
    note,
  ];

  return {
    title: isOwn
      ? t(`emergency.own.${status}`)
      : t('emergency.needsHelp', { name }),
    detail: details.filter(Boolean).join(' · '),
    ownStatus: isOwn ? status : null,
    target,
  };
}
