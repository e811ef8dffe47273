import type { TextFieldProps } from '@/core/components/text-field';

export const EMAIL_FIELD: Partial<TextFieldProps> = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
};
