import { SqliteObjectRepository } from './data/sqlite-object-repository';
import {
  createObjectOperations,
  type ObjectOperations,
  type OperationDependencies,
} from './domain/object-operations';
import { createObjectsStore, type ObjectsStore } from './domain/objects-store';

export type ObjectsFeature = ObjectsStore & ObjectOperations;

export async function createObjectsFeature(
  dependencies: OperationDependencies
): Promise<ObjectsFeature> {
  const objectsStore = await createObjectsStore(
    new SqliteObjectRepository(dependencies.database)
  );
  return {
    ...objectsStore,
    ...createObjectOperations(objectsStore, dependencies),
  };
}
