import { spacing } from '@northing/design';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { AppError, AppResult } from '../errors/app-error';
import { useResultMutation } from '../server-calls/use-result-mutation';
import { Button } from './button';
import { TextField, type TextFieldProps } from './text-field';

interface SingleFieldFormProps<Output> {
  readonly field: TextFieldProps;
  readonly initialText?: string;
  readonly submitLabel: string;
  readonly submitVariant?: 'primary' | 'secondary';
  /** Validates and applies the text. Its error is shown beside the field. */
  readonly submit: (text: string) => AppResult<Output>;
  readonly onSuccess?: (output: Output) => void;
}

/** A field and its submit button. The text stays after a failure. */
export function SingleFieldForm<Output>({
  field,
  initialText = '',
  submitLabel,
  submitVariant,
  submit,
  onSuccess,
}: SingleFieldFormProps<Output>): ReactNode {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<AppError | null>(null);
  const mutation = useResultMutation({
    run: submit,
    onSuccess,
    onError: setError,
  });

  function handleSubmit(): void {
    if (mutation.isPending) return;
    setError(null);
    mutation.submit(text);
  }

  return (
    <View style={{ gap: spacing.md }}>
      <TextField
        autoCorrect={false}
        returnKeyType="go"
        {...field}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <Button
        label={submitLabel}
        variant={submitVariant}
        isPending={mutation.isPending}
        onPress={handleSubmit}
      />
    </View>
  );
}
