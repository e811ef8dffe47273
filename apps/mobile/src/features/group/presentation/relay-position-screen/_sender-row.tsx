import type { SharedPosition } from '@northing/formats';
import type { Member } from '@northing/protocol';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { ListRow } from '@/core/components/list-row';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { showOnMap } from '@/core/navigation/show-on-map';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';
import { usePalette } from '@/core/theme/theme-context';
import { useAccountFeature } from '@/features/account/presentation/account-context';

import { EntityBadge } from '../entity-badge';
import { useGroupState } from '../group-context';
import { useReportFreshness } from '../use-report-age';

interface SenderRowProps {
  readonly member: Member;
  readonly groupName: string;
  readonly position: SharedPosition;
}

export function SenderRow({
  member: { userId: entityId, name },
  groupName,
  position: { lat, lon, at },
}: SenderRowProps): ReactNode {
  const { toasts } = useCore();
  const { primary } = usePalette();
  const { callServer } = useAccountFeature();
  const latestAt = useGroupState(
    (state) => state.reportsByEntityId.get(entityId)?.at ?? null
  );
  const freshness = useReportFreshness(latestAt);
  const [isConfirming, setIsConfirming] = useState(false);
  const { submit, isPending } = useResultMutation({
    run: () =>
      callServer((api) => api.relayPosition({ entityId, lat, lon, at })),
    onSuccess: () => {
      toasts.showMessage(t('relay.done', { name }));
      showOnMap({
        bounds: { n: lat, s: lat, e: lon, w: lon },
        selection: { type: 'entity', id: entityId },
      });
    },
  });

  const isOlder = latestAt !== null && Date.parse(at) <= Date.parse(latestAt);
  const question = isOlder ? 'older' : 'confirm';
  return (
    <>
      <ListRow
        leading={<EntityBadge name={name} freshness={freshness} />}
        title={name}
        trailing={isPending ? <ActivityIndicator color={primary} /> : undefined}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t(`relay.${question}Title`, { name })}
          message={t(`relay.${question}Message`, { group: groupName })}
          confirmLabel={t('relay.confirm')}
          onConfirm={submit}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
