import { type ReactNode, useEffect } from 'react';

import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';

import { useLocationFeature, useLocationState } from './location-context';
import { openLocationSettings } from './open-location-settings';

/** Shows the dialogs of `ensureAccess`. */
export function LocationAccessPrompt(): ReactNode {
  const { toasts } = useCore();
  const { dismissAccessPrompt } = useLocationFeature();
  const access = useLocationState((state) => state.access);
  const prompt = useLocationState((state) => state.accessPrompt);

  useEffect(() => {
    if (access === 'granted') dismissAccessPrompt();
  }, [access, dismissAccessPrompt]);

  if (prompt === null || access === null || access === 'granted') return null;
  const title = t(`location.prompt.title.${prompt.action}`);

  if (prompt.type === 'reason') {
    // App Review requires that a reason always leads to the system's dialog.
    return (
      <ConfirmDialog
        title={title}
        message={t(`location.prompt.reason.${prompt.action}`)}
        confirmLabel={t('permission.continue')}
        cancelLabel={null}
        onConfirm={dismissAccessPrompt}
        onClose={dismissAccessPrompt}
      />
    );
  }
  const cause = access === 'undetermined' ? 'denied' : access;
  return (
    <ConfirmDialog
      title={title}
      message={t(`location.prompt.${cause}`)}
      confirmLabel={t('common.openSettings')}
      onConfirm={() => toasts.reportFailure(openLocationSettings(access))}
      onClose={dismissAccessPrompt}
    />
  );
}
