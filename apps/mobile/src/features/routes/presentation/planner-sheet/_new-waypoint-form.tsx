import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { t } from '@/core/i18n/translate';
import { CoordinateField } from '@/features/settings/presentation/coordinate-field';

import { useCoordinateInput } from './_use-coordinate-input';

/** Appends one typed waypoint after another. */
export function NewWaypointForm({
  onCoordinateEntered,
}: {
  readonly onCoordinateEntered: () => void;
}): ReactNode {
  const { fieldProps, commitText } = useCoordinateInput(onCoordinateEntered);

  return (
    <>
      <CoordinateField {...fieldProps} position={null} />
      <Button
        variant="secondary"
        icon={Plus}
        label={t('routes.planner.addAndContinue')}
        isDisabled={!fieldProps.typedText}
        onPress={commitText}
      />
    </>
  );
}
