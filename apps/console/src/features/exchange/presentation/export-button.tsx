import type { ExportFormat } from '@northing/formats';
import { DownloadIcon } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../core/components/button';
import { Dialog } from '../../../core/components/dialog';
import { SelectField } from '../../../core/components/fields';
import { formatCount, t } from '../../../core/i18n/translate';
import { useGroupObjects } from '../../group/presentation/group-context';
import { exportObjects } from './export-objects';

const EXPORT_FORMATS: readonly ExportFormat[] = ['gpx', 'kml', 'geojson'];

export function ExportButton(): ReactNode {
  const objects = useGroupObjects();
  const [isOpen, setIsOpen] = useState(false);
  const [format, setFormat] = useState<ExportFormat>('gpx');

  function exportAndClose(): void {
    exportObjects([...objects.values()], format);
    setIsOpen(false);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={DownloadIcon}
        label={t('exchange.export')}
        disabled={objects.size === 0}
        onClick={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('exchange.export')} onClose={() => setIsOpen(false)}>
          <SelectField<ExportFormat>
            label={t('share.file.format')}
            hint={t(`share.file.${format}.hint`)}
            value={format}
            options={EXPORT_FORMATS}
            getLabel={(option) => t(`share.file.${option}`)}
            onChange={setFormat}
          />
          <Button
            label={formatCount('exchange.download', objects.size)}
            onClick={exportAndClose}
          />
        </Dialog>
      )}
    </>
  );
}
