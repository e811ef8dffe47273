import { CopyIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { useCore } from '../core-context';
import { t } from '../i18n/translate';
import { Button, IconButton } from './button';

interface CopyButtonProps {
  readonly label: string;
  readonly text: string;
  readonly showsLabel?: boolean;
}

export function CopyButton({
  label,
  text,
  showsLabel = false,
}: CopyButtonProps): ReactNode {
  const { toasts } = useCore();
  // Browsers offer the clipboard only on HTTPS and on loopback.
  if (!window.isSecureContext) return null;

  function copyText(): void {
    navigator.clipboard.writeText(text).then(
      () => toasts.showMessage(t('common.copied')),
      () => toasts.showError(t('error.unexpected'))
    );
  }
  const props = { icon: CopyIcon, label, onClick: copyText };
  return showsLabel ? (
    <Button {...props} variant="secondary" />
  ) : (
    <IconButton {...props} />
  );
}
