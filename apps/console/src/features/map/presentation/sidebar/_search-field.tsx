import { sizes } from '@northing/design';
import { SearchIcon } from 'lucide-react';
import { type ReactNode, useRef } from 'react';

import { t } from '../../../../core/i18n/translate';
import { useShortcut } from '../../../../core/use-shortcut';
import styles from './sidebar.module.css';

export const SEARCH_RESULTS_ID = 'search-results';

interface SearchFieldProps {
  readonly text: string;
  readonly onChange: (text: string) => void;
}

export function SearchField({ text, onChange }: SearchFieldProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  useShortcut('/', {
    run: () => inputRef.current?.select(),
    useKey: true,
    ignoreModifiers: true,
  });

  return (
    <div role="search" className={styles.search}>
      <SearchIcon size={sizes.smallIcon} />
      <input
        ref={inputRef}
        type="search"
        aria-label={t('search.label')}
        placeholder={t('search.label')}
        value={text}
        onChange={({ target }) => onChange(target.value)}
        onKeyDown={(event) => {
          if (event.key === 'Enter') {
            document
              .getElementById(SEARCH_RESULTS_ID)
              ?.querySelector('button')
              ?.click();
          } else if (event.key === 'Escape') {
            event.stopPropagation();
            event.currentTarget.blur();
            onChange('');
          }
        }}
      />
    </div>
  );
}
