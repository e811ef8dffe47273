import { t } from '@/core/i18n/translate';
import { useObjectsState } from '@/features/objects/presentation/objects-context';

import { useEmergencyState } from './group-context';

interface InterruptionText {
  readonly title: string;
  readonly detail: string;
}

/** Returns `null` unless the user's emergency has an unconfirmed interruption. */
export function useInterruptionText(): InterruptionText | null {
  const { ownEmergency, interruption } = useEmergencyState();
  const editorName = useObjectsState(
    ({ editorNamesById }) =>
      ownEmergency && editorNamesById.get(ownEmergency.id)
  );
  if (interruption === null) return null;

  return {
    title: t(`emergency.interruption.${interruption}.title`),
    detail:
      interruption === 'cancelled' && editorName
        ? t('emergency.interruption.cancelledBy', { name: editorName })
        : t(`emergency.interruption.${interruption}.detail`),
  };
}
