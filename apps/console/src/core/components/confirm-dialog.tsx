import { type ReactNode, useState } from 'react';

import { t } from '../i18n/translate';
import { Button } from './button';
import { Dialog, DialogActions } from './dialog';

interface Confirmation {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  readonly onConfirm: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  isDestructive = true,
  onConfirm,
  onClose,
}: Confirmation & { readonly onClose: () => void }): ReactNode {
  function confirmAndClose(): void {
    onClose();
    onConfirm();
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <p>{message}</p>
      <DialogActions>
        <Button variant="secondary" label={cancelLabel} onClick={onClose} />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onClick={confirmAndClose}
        />
      </DialogActions>
    </Dialog>
  );
}

/** Renders a control, and the question that precedes its action. */
export function ConfirmedAction({
  children,
  ...confirmation
}: Confirmation & {
  readonly children: (openDialog: () => void) => ReactNode;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {children(() => setIsOpen(true))}
      {isOpen && (
        <ConfirmDialog {...confirmation} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
