import { formatAge } from '@northing/client';
import { sizes } from '@northing/design';
import type { MapObject } from '@northing/protocol';
import { describeGeometry } from '@northing/text';
import { SirenIcon } from 'lucide-react';
import { type ReactNode, useEffect } from 'react';
import { useNavigate } from 'react-router';

import { Button } from '../../../core/components/button';
import { ConfirmedAction } from '../../../core/components/confirm-dialog';
import { useSettings } from '../../../core/core-context';
import { t } from '../../../core/i18n/translate';
import { showPositions } from '../../../core/map/map-camera';
import { useMap } from '../../../core/map/map-context';
import {
  useEmergencies,
  useSessionStatus,
} from '../../group/presentation/group-context';
import { useEditor } from './editor-context';
import styles from './emergency-banners.module.css';
import { useUndo } from './use-undo';

/** Shows each emergency until someone deletes its object. */
export function EmergencyBanners(): ReactNode {
  const emergencies = useEmergencies();
  if (emergencies.length === 0) return null;

  return (
    <section aria-label={t('alert.list')} className={styles.banners}>
      {emergencies.map((object) => (
        <EmergencyBanner key={object.id} object={object} />
      ))}
    </section>
  );
}

interface EmergencyProps {
  readonly object: MapObject;
}

function EmergencyBanner({ object }: EmergencyProps): ReactNode {
  const map = useMap();
  const navigate = useNavigate();
  const { name, note, coords, createdAt } = object;
  const age = formatAge(useSessionStatus('nowMs') - Date.parse(createdAt));
  const position = describeGeometry(object, useSettings());

  useEffect(() => {
    // A full-screen invite would cover the banner.
    if (document.fullscreenElement) void document.exitFullscreen();
  }, []);

  function showEmergency(): void {
    void navigate('/');
    showPositions(map, coords);
  }

  return (
    <div className={styles.banner}>
      <SirenIcon size={sizes.largeIcon} />
      <strong role="alert">{t('alert.title', { name })}</strong>
      <p>
        {t('alert.detail', { age, position })}
        {note && note !== position && ` · ${note}`}
      </p>
      <div className={styles.actions}>
        {coords.length > 0 && (
          <Button
            variant="secondary"
            label={t('alert.show')}
            onClick={showEmergency}
          />
        )}
        <ResolveButton object={object} />
      </div>
    </div>
  );
}

function ResolveButton({ object }: EmergencyProps): ReactNode {
  const editor = useEditor();
  const { offerUndo } = useUndo();
  const { name } = object;

  return (
    <ConfirmedAction
      title={t('alert.resolveTitle', { name })}
      message={t('alert.resolveMessage')}
      confirmLabel={t('alert.resolveConfirm')}
      onConfirm={() =>
        offerUndo(t('alert.resolved', { name }), editor.deleteObject(object))
      }
    >
      {(openDialog) => (
        <Button
          variant="secondary"
          label={t('alert.resolve')}
          onClick={openDialog}
        />
      )}
    </ConfirmedAction>
  );
}
