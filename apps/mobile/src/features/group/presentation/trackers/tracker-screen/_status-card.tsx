import { formatAge } from '@northing/client';
import { spacing } from '@northing/design';
import type { Tracker } from '@northing/protocol';
import { max } from 'date-fns/max';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/core/components/card';
import { Divider } from '@/core/components/divider';
import { LabeledValue } from '@/core/components/labeled-value';
import { ListRow } from '@/core/components/list-row';
import { t, type TextKey } from '@/core/i18n/translate';

import { EntityBadge } from '../../entity-badge';
import {
  useReportFreshness,
  useServerTimeSelector,
} from '../../use-report-age';

interface StatusCardProps {
  readonly tracker: Tracker;
  readonly lastFixAt: string | null;
}

export function StatusCard({ tracker, lastFixAt }: StatusCardProps): ReactNode {
  const { name, icon, imei } = tracker;
  // A fix from the socket is also a contact, and can be newer than the roster.
  const contactTimes = [tracker.lastContactAt, lastFixAt].filter(
    (at) => at !== null
  );
  const lastContactAt =
    contactTimes.length > 0 ? max(contactTimes).toISOString() : null;
  const fixFreshness = useReportFreshness(lastFixAt);
  const contactFreshness = useReportFreshness(lastContactAt);

  function getStatusKey(): TextKey {
    if (fixFreshness === 'fresh') return 'tracker.status.reporting';
    if (contactFreshness === 'fresh') return 'tracker.status.noFix';
    return lastContactAt ? 'tracker.status.offline' : 'tracker.status.new';
  }

  return (
    <Card>
      <ListRow
        leading={
          <EntityBadge name={name} icon={icon} freshness={fixFreshness} />
        }
        title={t(getStatusKey())}
        subtitle={imei === null ? undefined : t('tracker.imei.value', { imei })}
      />
      <Divider />
      <View style={styles.ages}>
        <LabeledAge label={t('tracker.lastFix')} at={lastFixAt} />
        <LabeledAge label={t('tracker.lastContact')} at={lastContactAt} />
      </View>
    </Card>
  );
}

interface LabeledAgeProps {
  readonly label: string;
  readonly at: string | null;
}

function LabeledAge({ label, at }: LabeledAgeProps): ReactNode {
  const value = useServerTimeSelector((nowMs) =>
    at === null
      ? t('tracker.never')
      : t('tracker.age', { age: formatAge(nowMs - Date.parse(at)) })
  );
  return (
    <View style={styles.age}>
      <LabeledValue label={label} value={value} />
    </View>
  );
}

const styles = StyleSheet.create({
  ages: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  age: { flex: 1 },
});
