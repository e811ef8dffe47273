import { t } from '@/core/i18n/translate';

import { useSetting } from './settings-context';

export function useSettingsStatus(): string {
  return t('settings.status', {
    coordFormat: t(`settings.coordFormat.${useSetting('coordFormat')}`),
    units: t(`settings.units.${useSetting('units')}`),
  });
}
