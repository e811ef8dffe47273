import { Command } from 'commander';
import { count, eq, sql } from 'drizzle-orm';

import { runWithDatabase } from '../../core/database/run-with-database';
import { users } from '../auth/auth-tables';
import { groups, members } from './group-tables';

export function createListGroupsCommand(): Command {
  return new Command('list-groups')
    .description('list the groups with their leaders and subscriptions')
    .action(async () => {
      const rows = await runWithDatabase((database) =>
        database
          .select({
            name: groups.name,
            leaders: sql`string_agg(${users.email}, ', ') filter (where ${members.role} = 'leader')`,
            memberCount: count(members.userId),
            subscriptionEndsAt: groups.subscriptionEndsAt,
          })
          .from(groups)
          .leftJoin(members, eq(members.groupId, groups.id))
          .leftJoin(users, eq(users.id, members.userId))
          .groupBy(groups.id)
          .orderBy(groups.name)
      );
      if (rows.length === 0) console.log('no groups');
      else console.table(rows);
    });
}
