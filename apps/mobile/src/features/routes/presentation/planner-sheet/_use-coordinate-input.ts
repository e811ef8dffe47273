import { t } from '@/core/i18n/translate';
import type { CoordinateFieldProps } from '@/features/settings/presentation/coordinate-field';

import { usePlannerState, useRoutesFeature } from '../routes-context';

interface CoordinateInput {
  readonly fieldProps: Omit<CoordinateFieldProps, 'position'>;
  /** Returns `false` if the text is refused. */
  readonly commitText: () => boolean;
  /** Returns to the overview, unless the text is refused. */
  readonly commitAndClose: () => void;
}

/** Binds a page's coordinate field. `onEntered` follows each applied text. */
export function useCoordinateInput(onEntered: () => void): CoordinateInput {
  const { planner } = useRoutesFeature();
  const typedText = usePlannerState((state) => state.coordinateText);
  const error = usePlannerState((state) => state.coordinateError);

  function commitText(): boolean {
    if (typedText === null) return true;
    const isApplied = planner.commitCoordinateText();
    if (isApplied) onEntered();
    return isApplied;
  }

  return {
    fieldProps: {
      label: t('objects.field.coordinate'),
      placeholder: t('routes.planner.coordinatePlaceholder'),
      typedText,
      error,
      onChangeText: planner.setCoordinateText,
    },
    commitText,
    commitAndClose: () => {
      if (commitText()) planner.showOverview();
    },
  };
}
