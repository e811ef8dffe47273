import type { ReactNode } from 'react';

import { SelectField } from '../../../core/components/fields';
import { useCore, useSettings } from '../../../core/core-context';
import { t } from '../../../core/i18n/translate';
import { BASE_LAYERS } from '../../../core/settings-store';
import { useGoogleKey, useGoogleSessionQuery } from './base-map-queries';

export function OnlineMapField(): ReactNode {
  const { settingsStore } = useCore();
  const { baseLayer } = useSettings();
  const { isError } = useGoogleSessionQuery();
  if (useGoogleKey() === null)
    return <p className="secondary">{t('layers.noOnlineMap')}</p>;

  return (
    <SelectField
      label={t('map.onlineMap')}
      error={isError ? t('layers.onlineMapFailed') : null}
      value={baseLayer}
      options={BASE_LAYERS}
      getLabel={(option) => t(`map.baseLayer.${option}`)}
      onChange={(option) => settingsStore.setState({ baseLayer: option })}
    />
  );
}
