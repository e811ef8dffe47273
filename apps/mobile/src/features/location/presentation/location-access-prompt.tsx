import { type ReactNode, useEffect } from 'react';

import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';

import { useLocationFeature, useLocationState } from './location-context';
import { openLocationSettings } from './open-location-settings';

/** Explains why `ensureAccess` refused an action, and offers the settings. */
export function LocationAccessPrompt(): ReactNode {
  const { toasts } = useCore();
  const { dismissAccessPrompt } = useLocationFeature();
  const access = useLocationState((state) => state.access);
  const action = useLocationState((state) => state.blockedAction);

  useEffect(() => {
    if (access === 'granted') dismissAccessPrompt();
  }, [access, dismissAccessPrompt]);

  if (action === null || access === null || access === 'granted') return null;
  const cause = access === 'undetermined' ? 'denied' : access;

  return (
    <ConfirmDialog
      title={t(`location.prompt.title.${action}`)}
      message={t(`location.prompt.${cause}`)}
      confirmLabel={t('common.openSettings')}
      onConfirm={() => toasts.reportFailure(openLocationSettings(access))}
      onClose={dismissAccessPrompt}
    />
  );
}
