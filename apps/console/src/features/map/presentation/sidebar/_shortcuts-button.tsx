import { KeyboardIcon } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { IconButton } from '../../../../core/components/button';
import { Dialog } from '../../../../core/components/dialog';
import { t } from '../../../../core/i18n/translate';
import { useShortcut } from '../../../../core/use-shortcut';
import styles from './sidebar.module.css';

const SHORTCUTS = [
  ['search', ['/']],
  ['draw', ['P', 'L', 'A', 'R']],
  ['move', ['←', '↑', '↓', '→', '+', '−']],
  ['addVertex', ['Space']],
  ['finish', ['Enter']],
  ['save', ['Ctrl', 'S']],
  ['undo', ['Ctrl', 'Z']],
  ['redo', ['Ctrl', 'Shift', 'Z']],
  ['delete', ['Delete']],
  ['close', ['Esc']],
  ['paste', ['Ctrl', 'V']],
  ['grid', ['G']],
  ['showEverything', ['F']],
] as const;

export function ShortcutsButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  useShortcut('?', {
    run: () => setIsOpen(true),
    useKey: true,
    ignoreModifiers: true,
  });

  return (
    <>
      <IconButton
        icon={KeyboardIcon}
        label={t('shortcuts.title')}
        onClick={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('shortcuts.title')} onClose={() => setIsOpen(false)}>
          <dl className={styles.shortcuts}>
            {SHORTCUTS.map(([name, keys]) => (
              <div key={name} className="row">
                <dt className="grow">{t(`shortcuts.${name}`)}</dt>
                <dd>
                  {keys.map((key) => (
                    <kbd key={key}>{key}</kbd>
                  ))}
                </dd>
              </div>
            ))}
          </dl>
          <p className="secondary">{t('shortcuts.macHint')}</p>
        </Dialog>
      )}
    </>
  );
}
