import { Command } from 'commander';

import { describeError } from './core/errors/describe-error';
import { createGrantSubscriptionCommand } from './features/groups/grant-subscription-command';
import { createListGroupsCommand } from './features/groups/list-groups-command';
import { createResetSyncCommand } from './features/objects/reset-sync-command';
import {
  createGenerateLicenceKeysCommand,
  createIssueLicenceCommand,
} from './features/orders/licence-commands';
import {
  createConfirmOrderCommand,
  createListOrdersCommand,
} from './features/orders/order-commands';
import { createReleaseTrackerCommand } from './features/trackers/release-tracker-command';

const program = new Command('npm run admin --')
  .description('Administers a Northing server.')
  .addCommand(createGrantSubscriptionCommand())
  .addCommand(createListGroupsCommand())
  .addCommand(createListOrdersCommand())
  .addCommand(createConfirmOrderCommand())
  .addCommand(createIssueLicenceCommand())
  .addCommand(createGenerateLicenceKeysCommand())
  .addCommand(createReleaseTrackerCommand())
  .addCommand(createResetSyncCommand());

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${describeError(error)}`);
}
