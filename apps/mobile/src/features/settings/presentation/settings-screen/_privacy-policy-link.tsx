import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';

import { readPrivacyPolicyUrl } from '@/core/build-config';
import { Button } from '@/core/components/button';
import { useCore } from '@/core/core-context';
import { catchAsError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';

/** Both app stores require this link inside the app. */
export function PrivacyPolicyLink(): ReactNode {
  const { toasts } = useCore();
  const url = readPrivacyPolicyUrl();
  if (url === null) return null;

  return (
    <Button
      variant="secondary"
      label={t('settings.privacyPolicy')}
      onPress={() =>
        toasts.reportFailure(
          catchAsError('error.unexpected', () => openURL(url))
        )
      }
    />
  );
}
