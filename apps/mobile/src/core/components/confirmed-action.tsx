import { type ComponentProps, type ReactNode, useState } from 'react';

import type { AppResult } from '../errors/app-error';
import { useResultMutation } from '../server-calls/use-result-mutation';
import { Button } from './button';
import { ConfirmDialog } from './confirm-dialog';

interface ConfirmedActionProps {
  readonly button: Omit<ComponentProps<typeof Button>, 'onPress'>;
  readonly dialog: Omit<
    ComponentProps<typeof ConfirmDialog>,
    'onConfirm' | 'onClose'
  >;
  readonly run: () => AppResult<unknown>;
  readonly onSuccess?: () => void;
}

/** A button that asks before it calls `run`, and shows its progress. */
export function ConfirmedAction({
  button,
  dialog,
  run,
  onSuccess,
}: ConfirmedActionProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const { submit, isPending } = useResultMutation({ run, onSuccess });

  return (
    <>
      <Button
        variant="secondary"
        {...button}
        isPending={isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          {...dialog}
          onConfirm={submit}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
