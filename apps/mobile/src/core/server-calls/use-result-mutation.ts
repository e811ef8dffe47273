import { useMutation } from '@tanstack/react-query';

import { useCore } from '../core-context';
import type { AppError, AppResult } from '../errors/app-error';
import { t } from '../i18n/translate';

interface ResultMutationOptions<Input, Output> {
  readonly run: (input: Input) => AppResult<Output>;
  readonly onSuccess?: (output: Output, input: Input) => void;
  /** Receives an error that is not transient. The default is a toast. */
  readonly onError?: (error: AppError) => void;
}

interface ResultMutation<Input> {
  readonly submit: (input: Input) => void;
  readonly isPending: boolean;
}

/** Runs a user's action. A transient error gets a toast that offers a retry. */
export function useResultMutation<Input = void, Output = unknown>({
  run,
  onSuccess,
  onError,
}: ResultMutationOptions<Input, Output>): ResultMutation<Input> {
  const { toasts } = useCore();
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => run(input),
    onError: (cause) =>
      toasts.showError({ textKey: 'error.unexpected', cause }),
    onSuccess: (result, input): void => {
      if (result.isOk()) {
        onSuccess?.(result.value, input);
      } else if (result.error.isTransient) {
        toasts.showError(result.error, {
          label: t('common.retry'),
          onPress: () => mutate(input),
        });
      } else {
        (onError ?? toasts.showError)(result.error);
      }
    },
  });
  return { submit: (input) => mutate(input), isPending };
}
