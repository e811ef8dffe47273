import { formatAge } from '@northing/client';
import { formatCoordinate, formatShortLength } from '@northing/geo';
import type { PositionReport } from '@northing/protocol';
import type { ReactNode } from 'react';

import { CopyButton } from '../../../core/components/copy-button';
import { DetailPanel } from '../../../core/components/detail-panel';
import { useSettings } from '../../../core/core-context';
import { formatDateTime } from '../../../core/i18n/format-time';
import { t } from '../../../core/i18n/translate';
import { HistoryExport } from '../../replay/presentation/history-export';
import {
  describeBattery,
  describeEntityType,
  describeMotion,
} from './describe-report';
import styles from './team.module.css';
import { useTeam } from './team-context';

export function EntityDetails(): ReactNode {
  const { entitiesById, selectedId, selectEntity, findReport, timeMs } =
    useTeam();
  const entity = entitiesById.get(selectedId ?? '');
  if (entity === undefined) return null;

  const report = findReport(entity.id);
  const age = report && formatAge(timeMs - report.timeMs);
  return (
    <DetailPanel
      title={entity.label}
      summary={`${describeEntityType(entity)} · ${age ? t('team.positionAge', { age }) : t('team.noPosition')}`}
      onClose={() => selectEntity(null)}
    >
      {report && <ReportFields report={report} />}
      {entity.type === 'tracker' && entity.lastContactAt && (
        <p className="secondary">
          {t('team.lastContact', {
            time: formatDateTime(entity.lastContactAt),
          })}
        </p>
      )}
      <HistoryExport key={entity.id} entityId={entity.id} name={entity.name} />
    </DetailPanel>
  );
}

function ReportFields({
  report,
}: {
  readonly report: PositionReport;
}): ReactNode {
  const { coordFormat, units } = useSettings();
  const coordinate = formatCoordinate(report, coordFormat);
  const fields = [
    { label: t('team.fixTime'), value: formatDateTime(report.at) },
    {
      label: t('member.accuracy'),
      value:
        report.accuracyM && `±${formatShortLength(report.accuracyM, units)}`,
    },
    { label: t('team.motion'), value: describeMotion(report, units) },
    { label: t('member.batteryLabel'), value: describeBattery(report) },
    { label: t('team.relay'), value: report.relayedBy },
  ];

  return (
    <>
      <div className={styles.coordinate}>
        <strong className="grow tabular">{coordinate}</strong>
        <CopyButton label={t('team.copyCoordinate')} text={coordinate} />
      </div>
      <dl className={styles.fields}>
        {fields
          .filter(({ value }) => value)
          .map(({ label, value }) => (
            <div key={label}>
              <dt className="label">{label}</dt>
              <dd className="tabular">{value}</dd>
            </div>
          ))}
      </dl>
    </>
  );
}
