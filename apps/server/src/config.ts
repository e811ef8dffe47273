import { signingKeySchema } from '@northing/protocol';
import { z } from 'zod';

export const databaseConfigSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

const portSchema = z.coerce
  .number('must be an integer from 0 to 65535')
  .int()
  .min(0)
  .max(65_535);

const proxyRangeSchema = z
  .union([
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
    z.templateLiteral([z.ipv4(), '/', z.ipv4()]),
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
  ])
  .refine((range) => !range.endsWith('/0'));

const proxyListSchema = z
  .string()
  .refine(
    (list) =>
      list
        .split(',')
        .every((range) => proxyRangeSchema.safeParse(range.trim()).success),
    'must list IP addresses, CIDR ranges other than /0, loopback, linklocal or uniquelocal'
  );

export const serverConfigSchema = databaseConfigSchema.extend({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  PUBLIC_URL: z.url({
    protocol: /^https?$/,
    error: 'must be an http:// or https:// URL',
  }),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  TRACKER_HOST: z.string().optional(),
  GT06_PORT: portSchema.optional(),
  H02_PORT: portSchema.optional(),
  GPS103_PORT: portSchema.optional(),
  TELTONIKA_PORT: portSchema.optional(),
  TRUST_PROXY: proxyListSchema.default('loopback'),
  POSITION_RETENTION_DAYS: z.coerce
    .number('must be an integer from 1 to 36500')
    .int()
    .min(1)
    .max(36_500)
    .default(30),
  MAP_DIRECTORY: z.string().default('data/maps'),
  GOOGLE_MAP_TILES_API_KEY: z.string().optional(),
  LICENCE_PRIVATE_KEY: signingKeySchema.optional(),
  LICENCE_PRICE: z.string().optional(),
  SUBSCRIPTION_PRICE: z.string().optional(),
  PAYMENT_INSTRUCTIONS: z.string().optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

export type ServerConfig = Readonly<z.infer<typeof serverConfigSchema>>;

/**
 * Reads the variables of `schema` from `environment`. A blank variable counts
 * as unset.
 *
 * @throws {Error} Names every missing or invalid variable, but not its value.
 */
export function parseConfig<T>(
  schema: z.ZodType<T>,
  environment: Readonly<Record<string, string | undefined>>
): T {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ])
  );
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name}: ${variables[name] === undefined ? 'must be set' : message}`;
  });
  throw new Error(['invalid configuration', ...lines].join('\n  '));
}
