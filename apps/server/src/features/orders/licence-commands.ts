import {
  formatLicenceLink,
  generateSigningKeys,
  signingKeySchema,
  signLicenceKey,
} from '@northing/protocol';
import { Command } from 'commander';
import { z } from 'zod';

import { parseConfig } from '../../config';
import { parseEmailOption } from '../../core/command-options';

const signingConfigSchema = z.object({ LICENCE_PRIVATE_KEY: signingKeySchema });

export function createGenerateLicenceKeysCommand(): Command {
  return new Command('generate-licence-keys')
    .description('print a new key pair for signing and verifying licences')
    .action(() => {
      const { privateKey, publicKey } = generateSigningKeys();
      console.log(`LICENCE_PRIVATE_KEY=${privateKey}`);
      console.log(`LICENCE_PUBLIC_KEY=${publicKey}`);
    });
}

export function createIssueLicenceCommand(): Command {
  return new Command('issue-licence')
    .description('print a licence key and its link, without an order')
    .requiredOption('--email <address>', 'the licensee', parseEmailOption)
    .action(({ email }: { email: string }) => {
      const config = parseConfig(signingConfigSchema, process.env);
      const key = signLicenceKey(email, config.LICENCE_PRIVATE_KEY);
      console.log(key);
      console.log(formatLicenceLink(key));
    });
}
