import { imeiSchema } from '@northing/protocol';
import { Command, InvalidArgumentError } from 'commander';

import { runWithDatabase } from '../../core/database/run-with-database';
import { releaseTracker } from './tracker-management';

export function createReleaseTrackerCommand(): Command {
  return new Command('release-tracker')
    .description(
      'remove a tracker and its positions, so that another group can add it'
    )
    .argument('<imei>', 'the id of the device', parseImeiArgument)
    .action(async (imei: string) => {
      await runWithDatabase((database) => releaseTracker(database, imei));
      console.log(`${imei}: released`);
    });
}

function parseImeiArgument(text: string): string {
  const imei = imeiSchema.safeParse(text);
  if (!imei.success)
    throw new InvalidArgumentError('Expected 15 or 10 digits.');
  return imei.data;
}
