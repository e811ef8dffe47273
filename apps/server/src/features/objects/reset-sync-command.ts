import { Command } from 'commander';

import { runWithDatabase } from '../../core/database/run-with-database';
import { resetSyncEpoch } from './sync-cursor';

export function createResetSyncCommand(): Command {
  return new Command('reset-sync')
    .description('resend every object to every client, after a restore')
    .action(async () => {
      await runWithDatabase(resetSyncEpoch);
      console.log('Every client will receive all objects of its group again.');
    });
}
