import { formatExchangeFile } from '@northing/formats';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../core/components/button';
import { SelectField } from '../../../core/components/fields';
import { useCore } from '../../../core/core-context';
import { downloadFile } from '../../../core/download-file';
import { t } from '../../../core/i18n/translate';
import { useApiMutation } from '../../../core/server-calls/use-api-mutation';
import { useGroupSession } from '../../group/presentation/group-context';
import {
  convertHistoryToTrack,
  loadPositionHistory,
} from '../domain/position-history';
import { type PeriodHours, PERIODS_HOURS } from '../domain/replay-store';

interface HistoryExportProps {
  readonly entityId: string;
  readonly name: string;
}

export function HistoryExport({
  entityId,
  name,
}: HistoryExportProps): ReactNode {
  const { toasts } = useCore();
  const { clock } = useGroupSession();
  const [periodHours, setPeriodHours] = useState<PeriodHours>(24);

  const { mutate, isPending } = useApiMutation({
    call: (api) => {
      const toMs = clock.getNowMs();
      const fromMs = toMs - hoursToMilliseconds(periodHours);
      return loadPositionHistory(api, { fromMs, toMs, entityId });
    },
    onSuccess: (reports) => {
      if (reports.length === 0)
        return toasts.showMessage(t('replay.noPositions'));
      const tracks = [convertHistoryToTrack(name, reports)];
      downloadFile(
        formatExchangeFile({ objects: [], routes: [], tracks }, 'gpx')
      );
    },
  });

  return (
    <div className="row">
      <SelectField<PeriodHours>
        label={t('replay.history')}
        value={periodHours}
        options={PERIODS_HOURS}
        getLabel={(hours) => t(`replay.period.${hours}`)}
        onChange={setPeriodHours}
      />
      <Button
        label={t('replay.exportGpx')}
        isPending={isPending}
        onClick={() => mutate()}
      />
    </div>
  );
}
