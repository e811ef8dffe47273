import { persistDraft } from '@/core/storage/persist-draft';
import {
  createStoredValue,
  type KeyValueStorage,
} from '@/core/storage/stored-value';
import type { RoutesFeature } from '@/features/routes/create-routes-feature';

import { SqliteObjectRepository } from './data/sqlite-object-repository';
import { followGuidanceTarget } from './domain/follow-guidance-target';
import { detachFromGroup } from './domain/object-draft';
import { createObjectEditor, type ObjectEditor } from './domain/object-editor';
import {
  createObjectOperations,
  type ObjectOperations,
  type OperationDependencies,
} from './domain/object-operations';
import {
  buildObjectSnapshot,
  objectSnapshotSchema,
  restoreObjectDraft,
} from './domain/object-snapshot';
import { createObjectsStore, type ObjectsStore } from './domain/objects-store';

export interface ObjectsFeature extends ObjectsStore, ObjectOperations {
  readonly editor: ObjectEditor;
}

interface ObjectsDependencies extends OperationDependencies {
  readonly keyValueStorage: KeyValueStorage;
  readonly routes: RoutesFeature;
}

export async function createObjectsFeature(
  dependencies: ObjectsDependencies
): Promise<ObjectsFeature> {
  const { planner, guidanceController } = dependencies.routes;
  const objectsStore = await createObjectsStore(
    new SqliteObjectRepository(dependencies.database)
  );
  const operations = createObjectOperations(objectsStore, dependencies);
  followGuidanceTarget(objectsStore, guidanceController);

  const editor = createObjectEditor(operations);
  await persistDraft(editor.store, {
    storedSnapshot: createStoredValue(dependencies.keyValueStorage, {
      key: 'objectDraft.v1',
      schema: objectSnapshotSchema.nullable(),
      defaultValue: null,
    }),
    buildSnapshot: buildObjectSnapshot,
    restoreSnapshot: (snapshot) => {
      const { objectsById } = objectsStore.store.getState();
      editor.setDraft(restoreObjectDraft(snapshot, objectsById));
    },
  });

  // The editor's sheet hides the guidance panel and the planner.
  guidanceController.subscribeToStart(editor.requestClose);
  planner.store.subscribe(({ draft }, previous) => {
    if (draft && draft.original.id !== previous.draft?.original.id) {
      editor.requestClose();
    }
  });

  return {
    ...objectsStore,
    ...operations,
    editor,
    purgeGroupObjects: async (transaction, groupId) => {
      await objectsStore.purgeGroupObjects(transaction, groupId);
      transaction.afterCommit(() =>
        editor.updateDraft((draft) => detachFromGroup(draft, groupId))
      );
    },
  };
}
