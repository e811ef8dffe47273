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
  sender: { entityId, name },
  groupName,
  at,
  ...handlers
}: RelayDialogProps): ReactNode {
  const latest = useGroupState((state) =>
    state.reportsByEntityId.get(entityId)
  );
  const isOlder = latest && Date.parse(at) <= Date.parse(latest.at);
  const question = isOlder ? 'older' : 'confirm';

  return (
    <ConfirmDialog
      title={t(`relay.${question}Title`, { name })}
      message={t(`relay.${question}Message`, { group: groupName })}
      confirmLabel={t('relay.confirm')}
      {...handlers}
    />
  );
}
