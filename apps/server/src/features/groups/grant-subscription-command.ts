import { Command } from 'commander';

import {
  parseEmailOption,
  parseEndTimeOption,
} from '../../core/command-options';
import { runWithDatabase } from '../../core/database/run-with-database';
import { grantSubscription } from './subscriptions';

export function createGrantSubscriptionCommand(): Command {
  return new Command('grant-subscription')
    .description("set the end of a group's subscription")
    .requiredOption('--email <address>', 'any member', parseEmailOption)
    .requiredOption('--until <date>', 'last day, in UTC', parseEndTimeOption)
    .action(async ({ email, until }: { email: string; until: Date }) => {
      const group = await runWithDatabase((database) =>
        grantSubscription(database, { email, endsAt: until })
      );
      console.log(`${group.name}: subscribed until ${until.toISOString()}`);
    });
}
