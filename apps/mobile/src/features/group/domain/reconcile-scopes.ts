import type { Database, Transaction } from '@/core/database/database';
import type { Session } from '@/features/account/domain/session';
import { buildLocalCopy } from '@/features/objects/domain/build-object';
import type { ObjectsStore } from '@/features/objects/domain/objects-store';

import type { GroupRepository, GroupScope } from './group-repository';

export interface ScopeDependencies {
  readonly database: Database;
  readonly repository: GroupRepository;
  readonly objects: ObjectsStore;
}

export function getGroupScope({
  baseUrl,
  account: { userId, group },
}: Session): GroupScope | null {
  return group && { groupId: group.id, baseUrl, userId };
}

/**
 * Stores the scope of `session`, and releases each group that its user has
 * left: the positions are erased and the objects become local copies. The group
 * of another account keeps its data for that account's next sign-in.
 */
export function reconcileScopes(
  session: Session,
  { database, repository, objects }: ScopeDependencies
): Promise<void> {
  async function releaseGroup(
    transaction: Transaction,
    groupId: string
  ): Promise<void> {
    const copies = [...objects.store.getState().objectsById.values()]
      .filter((object) => object.groupId === groupId)
      .map(buildLocalCopy);
    await objects.purgeGroupObjects(transaction, groupId);
    await objects.writeObjects(transaction, copies);
    await repository.deleteScope(transaction, groupId);
  }

  return database.runTransaction(async (transaction) => {
    for (const scope of await repository.listScopes(transaction)) {
      if (hasScopeEnded(scope, session)) {
        await releaseGroup(transaction, scope.groupId);
      }
    }
    const currentScope = getGroupScope(session);
    if (currentScope) await repository.saveScope(transaction, currentScope);
  });
}

function hasScopeEnded(
  scope: GroupScope,
  { baseUrl, account }: Session
): boolean {
  const isSameGroup = scope.groupId === account.group?.id;
  // Another server that uses this group id must not receive pending publishes.
  if (scope.baseUrl !== baseUrl) return isSameGroup;
  return scope.userId === account.userId && !isSameGroup;
}
