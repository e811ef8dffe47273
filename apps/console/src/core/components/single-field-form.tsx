import type { ApiClient, ApiResult } from '@northing/client';
import { type ReactNode, useState } from 'react';
import type { z } from 'zod';

import { MEMBERSHIP_QUERY_KEY } from '../server-calls/create-query-client';
import { useApiMutation } from '../server-calls/use-api-mutation';
import { Button, type ButtonProps } from './button';
import { TextField, type TextFieldProps } from './fields';
import { Form } from './form';

interface SingleFieldFormProps extends Omit<TextFieldProps, 'onChange'> {
  readonly schema: z.ZodType<string>;
  /** Shown when `schema` refuses the text. */
  readonly formatError: string;
  readonly submitLabel: string;
  readonly initialText?: string;
  readonly variant?: ButtonProps['variant'];
  readonly call: (api: ApiClient, value: string) => ApiResult<unknown>;
  readonly onSuccess?: (value: string) => void;
}

/** Sends one validated text to the server, and then reloads the account. */
export function SingleFieldForm({
  schema,
  formatError,
  submitLabel,
  initialText = '',
  variant,
  call,
  onSuccess,
  ...fieldProps
}: SingleFieldFormProps): ReactNode {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const { mutate, isPending } = useApiMutation({
    call,
    queryKey: MEMBERSHIP_QUERY_KEY,
    onSuccess: (_output, value) => onSuccess?.(value),
    onError: ({ message }) => setError(message),
  });

  function submitText(): void {
    const result = schema.safeParse(text);
    setError(result.success ? null : formatError);
    if (result.success) mutate(result.data);
  }

  return (
    <Form onSubmit={submitText}>
      <TextField
        {...fieldProps}
        value={text}
        error={error}
        onChange={setText}
      />
      <Button
        type="submit"
        variant={variant}
        label={submitLabel}
        isPending={isPending}
      />
    </Form>
  );
}
