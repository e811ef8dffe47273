import type { ApiClient, ApiResult } from '@northing/client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useCore } from '../core-context';
import { unwrapApiResult } from './server-call-error';

interface ApiMutationOptions<Input, Output> {
  readonly call: (api: ApiClient, input: Input) => ApiResult<Output>;
  /** The queries that a success outdates. */
  readonly queryKey?: string;
  readonly onSuccess?: (output: Output, input: Input) => void;
  /** The default is a toast. */
  readonly onError?: (error: Error) => void;
}

export function useApiMutation<Input = void, Output = unknown>({
  call,
  queryKey,
  onSuccess,
  onError,
}: ApiMutationOptions<Input, Output>): UseMutationResult<Output, Error, Input> {
  const { api, queryClient, toasts } = useCore();
  return useMutation({
    mutationFn: (input: Input) => unwrapApiResult(call(api, input)),
    onError: onError ?? (({ message }) => toasts.showError(message)),
    onSuccess: async (output, input) => {
      onSuccess?.(output, input);
      if (queryKey)
        await queryClient.invalidateQueries({ queryKey: [queryKey] });
    },
  });
}
