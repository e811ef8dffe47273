import { SqliteObjectRepository } from './data/sqlite-object-repository';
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

export async function createObjectsFeature(
  dependencies: OperationDependencies
): Promise<ObjectsFeature> {
  const objectsStore = await createObjectsStore(
    new SqliteObjectRepository(dependencies.database)
  );
  const operations = createObjectOperations(objectsStore, dependencies);
  return {
    ...objectsStore,
    ...operations,
    editor: createObjectEditor(operations),
  };
}
