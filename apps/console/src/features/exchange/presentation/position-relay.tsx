import { formatAge } from '@northing/client';
import type { SharedPosition } from '@northing/formats';
import { buildRelayQuestion, sortByNameMatch } from '@northing/text';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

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
  useGroupSession,
  useSessionStatus,
} from '../../group/presentation/group-context';
import { useTeam } from '../../team/presentation/team-context';

interface PositionRelayProps {
  readonly position: SharedPosition;
  readonly onRelayed?: () => void;
}

/** Sends a position that arrived by SMS to the group, as that of a member. */
export function PositionRelay(props: PositionRelayProps): ReactNode {
  const { name: senderName, at } = props.position;
  const age = formatAge(useSessionStatus('nowMs') - Date.parse(at));
  const labelsById = useTeammateLabels(senderName);
  const [entityId, setEntityId] = useState('');
  const name = labelsById.get(entityId);
  if (labelsById.size === 0) return null;

  return (
    <>
      <SelectField
        label={t('relay.member')}
        hint={t('relay.hint', { name: senderName, age })}
        value={entityId}
        options={['', ...labelsById.keys()]}
        getLabel={(id) => labelsById.get(id) ?? t('relay.noMember')}
        onChange={setEntityId}
      />
      {name && <RelayButton {...props} entityId={entityId} name={name} />}
    </>
  );
}

interface RelayButtonProps extends PositionRelayProps {
  readonly entityId: string;
  readonly name: string;
}

function RelayButton({
  position: { lat, lon, at },
  entityId,
  name,
  onRelayed,
}: RelayButtonProps): ReactNode {
  const map = useMap();
  const { toasts } = useCore();
  const { selectEntity } = useTeam();
  const groupName = useAccount().group.name;
  const latestReport = useStore(useGroupSession().reports.store, (reports) =>
    reports.get(entityId)?.at(-1)
  );
  const { mutate, isPending, error } = useApiMutation({
    call: (api) => api.relayPosition({ entityId, lat, lon, at }),
    onSuccess: () => {
      toasts.showMessage(t('relay.done', { name }));
      // The map draws an expired position only while it is selected.
      selectEntity(entityId);
      showPositions(map, [{ lat, lon }]);
      onRelayed?.();
    },
  });

  return (
    <>
      {error && (
        <p role="alert" className="danger">
          {error.message}
        </p>
      )}
      <ConfirmedAction
        {...buildRelayQuestion({ name, groupName, at, latestReport })}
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
    </>
  );
}

/** The members whose name resembles `senderName` come first. */
function useTeammateLabels(senderName: string): Map<string, string> {
  const { userId } = useAccount();
  const { data: entities = [] } = useEntitiesQuery();
  const teammates = entities.filter(
    ({ type, id }) => type === 'member' && id !== userId
  );
  return new Map(
    sortByNameMatch(teammates, senderName).map(({ id, label }) => [id, label])
  );
}
