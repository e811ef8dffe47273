import { formatAge } from '@northing/client';
import type { SharedPosition } from '@northing/formats';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../core/components/button';
import { ConfirmedAction } from '../../../core/components/confirm-dialog';
import { SelectField } from '../../../core/components/fields';
import { useCore } from '../../../core/core-context';
import { t } from '../../../core/i18n/translate';
import { showPositions } from '../../../core/map/map-camera';
import { useMap } from '../../../core/map/map-context';
import { useApiMutation } from '../../../core/server-calls/use-api-mutation';
import { useAccount } from '../../account/presentation/account-context';
import {
  useEntitiesQuery,
  useSessionStatus,
} from '../../group/presentation/group-context';

interface PositionRelayProps {
  readonly position: SharedPosition;
  readonly onRelayed?: () => void;
}

/** Sends a position that arrived by SMS to the group, as that of a member. */
export function PositionRelay({
  position: { name: senderName, lat, lon, at },
  onRelayed,
}: PositionRelayProps): ReactNode {
  const map = useMap();
  const { toasts } = useCore();
  const age = formatAge(useSessionStatus('nowMs') - Date.parse(at));
  const labelsById = useTeammateLabels();
  const [entityId, setEntityId] = useState('');
  const name = labelsById.get(entityId) ?? '';

  const { mutate, isPending, error } = useApiMutation({
    call: (api) => api.relayPosition({ entityId, lat, lon, at }),
    onSuccess: () => {
      toasts.showMessage(t('relay.done', { name }));
      showPositions(map, [{ lat, lon }]);
      onRelayed?.();
    },
  });
  if (labelsById.size === 0) return null;

  return (
    <>
      <SelectField
        label={t('relay.member')}
        hint={t('relay.hint', { name: senderName, age })}
        error={error?.message}
        value={entityId}
        options={['', ...labelsById.keys()]}
        getLabel={(id) => labelsById.get(id) ?? t('relay.noMember')}
        onChange={setEntityId}
      />
      {name && (
        <ConfirmedAction
          title={t('relay.confirmTitle', { name })}
          message={t('relay.confirmMessage')}
          confirmLabel={t('relay.confirm')}
          isDestructive={false}
          onConfirm={mutate}
        >
          {(openDialog) => (
            <Button
              label={t('relay.confirm')}
              isPending={isPending}
              onClick={openDialog}
            />
          )}
        </ConfirmedAction>
      )}
    </>
  );
}

function useTeammateLabels(): Map<string, string> {
  const { userId } = useAccount();
  const { data: entities = [] } = useEntitiesQuery();
  return new Map(
    entities
      .filter(({ type, id }) => type === 'member' && id !== userId)
      .map(({ id, label }) => [id, label])
  );
}
