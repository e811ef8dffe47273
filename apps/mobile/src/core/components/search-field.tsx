import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { t } from '../i18n/translate';
import { IconButton } from './icon-button';
import { TextField } from './text-field';

interface SearchFieldProps {
  readonly text: string;
  /** Names what can be searched for. */
  readonly placeholder: string;
  readonly onChange: (text: string) => void;
}

export function SearchField({
  text,
  placeholder,
  onChange,
}: SearchFieldProps): ReactNode {
  return (
    <TextField
      label={t('common.search')}
      placeholder={placeholder}
      value={text}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      onChangeText={onChange}
      trailing={
        text !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
