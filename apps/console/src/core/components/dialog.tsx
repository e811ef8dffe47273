import { XIcon } from 'lucide-react';
import {
  type PropsWithChildren,
  type ReactNode,
  useLayoutEffect,
  useRef,
} from 'react';

import { t } from '../i18n/translate';
import { IconButton } from './button';
import styles from './dialog.module.css';

interface DialogProps {
  readonly title: string;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A modal dialog that is open for as long as it is mounted. */
export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    // Closing before the removal returns the focus to the opener.
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      className={styles.dialog}
      aria-label={title}
      // The `cancel` event of a file input bubbles.
      onCancel={({ target }) => target === dialogRef.current && onClose()}
    >
      <div className="stack">
        <PanelHeader title={title} onClose={onClose} />
        {children}
      </div>
    </dialog>
  );
}

export function PanelHeader({
  title,
  onClose,
}: Omit<DialogProps, 'children'>): ReactNode {
  return (
    <div className={styles.header}>
      <h2>{title}</h2>
      <IconButton icon={XIcon} label={t('common.close')} onClick={onClose} />
    </div>
  );
}

export function DialogActions({ children }: PropsWithChildren): ReactNode {
  return <div className={styles.actions}>{children}</div>;
}
