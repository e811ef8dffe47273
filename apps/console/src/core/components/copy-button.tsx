import { CopyIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { useCore } from '../core-context';
import { t } from '../i18n/translate';
import { IconButton } from './button';

interface CopyButtonProps {
  readonly label: string;
  readonly text: string;
}

export function CopyButton({ label, text }: CopyButtonProps): ReactNode {
  const { toasts } = useCore();
  // Browsers offer the clipboard only on HTTPS and on loopback.
  if (!window.isSecureContext) return null;

  function copyText(): void {
    navigator.clipboard.writeText(text).then(
      () => toasts.showMessage(t('common.copied')),
      () => toasts.showError(t('error.unexpected'))
    );
  }
  return <IconButton icon={CopyIcon} label={label} onClick={copyText} />;
}
