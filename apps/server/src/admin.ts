import { Command } from 'commander';

import { describeError } from './core/errors/describe-error';
import { createGrantSubscriptionCommand } from './features/groups/grant-subscription-command';
import { createResetSyncCommand } from './features/objects/reset-sync-command';
import { createReleaseTrackerCommand } from './features/trackers/release-tracker-command';

const program = new Command('npm run admin --')
  .description('Administers a Northing server.')
  .addCommand(createGrantSubscriptionCommand())
  .addCommand(createReleaseTrackerCommand())
  .addCommand(createResetSyncCommand());

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${describeError(error)}`);
}
