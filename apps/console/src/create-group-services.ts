import { bindWebSocket } from '@northing/client';

import { createAlarm } from './core/create-alarm';
import type { CoreServices } from './core/create-core';
import { t } from './core/i18n/translate';
import { invalidateMembership } from './core/server-calls/create-query-client';
import type { MemberAccount } from './features/account/presentation/account-context';
import { sendMapArchive } from './features/base-maps/data/send-map-archive';
import {
  createMapUploader,
  type MapUploader,
} from './features/base-maps/domain/map-uploader';
import { reportRefusedEdits } from './features/exchange/presentation/report-refused-edits';
import { batchPositionFrames } from './features/group/data/batch-position-frames';
import { openEditStorage } from './features/group/data/open-edit-storage';
import { GroupSession } from './features/group/domain/group-session';
import { persistDraft } from './features/objects/data/persist-draft';
import { EditHistory } from './features/objects/domain/edit-history';
import { ObjectEditor } from './features/objects/domain/object-editor';
import {
  createReplayStore,
  type ReplayStore,
} from './features/replay/domain/replay-store';

export interface GroupServices {
  readonly session: GroupSession;
  readonly editor: ObjectEditor;
  readonly replayStore: ReplayStore;
  readonly mapUploader: MapUploader;
}

/**
 * The composition root. The services outlive their screens, so that a draft
 * survives an expired sign-in, but never reaches another user or group.
 */
export function createGroupServiceCache(
  core: CoreServices
): (account: MemberAccount) => GroupServices {
  let cache: { key: string; services: GroupServices } | null = null;

  return (account) => {
    const key = `${account.userId} ${account.group.id}`;
    if (cache?.key !== key)
      cache = { key, services: createGroupServices(core, account) };
    return cache.services;
  };
}

function createGroupServices(
  core: CoreServices,
  { userId, group }: MemberAccount
): GroupServices {
  const { api, queryClient, toasts } = core;
  const owner = { userId, groupId: group.id };
  const session = new GroupSession({
    baseUrl: location.origin,
    groupId: group.id,
    editStorage: openEditStorage({
      owner,
      onSaveError: () => toasts.showError(t('connection.storageFailed')),
    }),
    openSocket: batchPositionFrames((request) =>
      bindWebSocket(new WebSocket(request.url), request)
    ),
    getAccount: () => api.getAccount(),
    onGroupChange: () => void invalidateMembership(queryClient),
    onEditsRefused: (objects) => reportRefusedEdits(toasts, objects),
  });
  session.objects.emergencies.subscribeToAdditions(createAlarm());

  const editor = new ObjectEditor(new EditHistory(session.objects));
  persistDraft(editor.store, owner);

  return {
    session,
    editor,
    replayStore: createReplayStore(session.clock.getNowMs),
    mapUploader: createMapUploader(sendMapArchive),
  };
}
