import { durationsMs } from '@northing/design';
import { TriangleAlertIcon, XIcon } from 'lucide-react';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { Button, IconButton } from '../components/button';
import { useCore } from '../core-context';
import { t } from '../i18n/translate';
import styles from './toast-host.module.css';

export function ToastHost(): ReactNode {
  const { store, closeToast } = useCore().toasts;
  const { toast } = useStore(store);

  useEffect(() => {
    if (toast === null || toast.isError) return;
    const timer = setTimeout(closeToast, durationsMs.toast);
    return () => clearTimeout(timer);
  }, [toast, closeToast]);

  function runAction(): void {
    closeToast();
    toast?.action?.onClick();
  }

  return (
    <div role="status" className={styles.host}>
      {toast && (
        <div className={styles.toast}>
          {toast.isError && <TriangleAlertIcon className="danger" />}
          <p className="grow">{toast.message}</p>
          {toast.action && (
            <Button
              variant="plain"
              label={toast.action.label}
              onClick={runAction}
            />
          )}
          <IconButton
            icon={XIcon}
            label={t('common.close')}
            onClick={closeToast}
          />
        </div>
      )}
    </div>
  );
}
