import { buildRelayQuestion } from '@northing/text';
import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { t } from '@/core/i18n/translate';

import type { RosterEntry } from '../../domain/roster-entries';
import { useGroupState } from '../group-context';

interface RelayDialogProps {
  readonly sender: RosterEntry;
  readonly groupName: string;
  /** The fix time of the relayed position. */
  readonly at: string;
  readonly onConfirm: () => void;
  readonly onClose: () => void;
}

export function RelayDialog({
  sender: { entityId, label },
  groupName,
  at,
  ...handlers
}: RelayDialogProps): ReactNode {
  const latestReport = useGroupState((state) =>
    state.reportsByEntityId.get(entityId)
  );

  return (
    <ConfirmDialog
      {...buildRelayQuestion({ name: label, groupName, at, latestReport })}
      confirmLabel={t('relay.confirm')}
      {...handlers}
    />
  );
}
