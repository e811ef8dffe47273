import type { RoutesFeature } from '@/features/routes/create-routes-feature';

import { SqliteObjectRepository } from './data/sqlite-object-repository';
import { followGuidanceTarget } from './domain/follow-guidance-target';
import { createObjectEditor, type ObjectEditor } from './domain/object-editor';
import {
  createObjectOperations,
  type ObjectOperations,
  type OperationDependencies,
} from './domain/object-operations';
import { createObjectsStore, type ObjectsStore } from './domain/objects-store';

export interface ObjectsFeature extends ObjectsStore, ObjectOperations {
  readonly editor: ObjectEditor;
}

interface ObjectsDependencies extends OperationDependencies {
  readonly routes: RoutesFeature;
}

export async function createObjectsFeature(
  dependencies: ObjectsDependencies
): Promise<ObjectsFeature> {
  const objectsStore = await createObjectsStore(
    new SqliteObjectRepository(dependencies.database)
  );
  const operations = createObjectOperations(objectsStore, dependencies);
  followGuidanceTarget(objectsStore, dependencies.routes.guidanceController);

  return {
    ...objectsStore,
    ...operations,
    editor: createObjectEditor(operations),
  };
}
