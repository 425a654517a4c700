import { appVersionSchema } from '@fuel-fleet/domain/app-version';
import { z } from 'zod';
import { selectFileStorageSchema, type FileStorageConfig } from './file-storage-config.ts';
import { billingEnvironmentSchema } from './modules/billing/billing-settings.ts';

function createUrlSchema(protocols: string[]): z.ZodURL {
  const message = `must be a URL that starts with ${protocols.map((protocol) => `${protocol}://`).join(' or ')}`;
  return z.url({
    protocol: new RegExp(`^(${protocols.join('|')})$`),
    error: (issue) => (issue.input === undefined ? undefined : message),
  });
}

const portSchema = z.coerce.number('must be a port number').int().min(0).max(65_535);
const positiveIntegerSchema = z.coerce.number('must be a positive integer').int().positive();

const addressRangeSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or CIDR ranges',
);
const addressRangesSchema = z
  .string()
  .transform((text) => text.split(',').map((range) => range.trim()))
  .pipe(z.array(addressRangeSchema.refine((range) => !range.endsWith('/0'), 'must not trust every address')));

/** docs/deployment.md describes every variable. No message may quote a value, which can be a secret. */
const environmentSchema = z.object({
  DATABASE_URL: createUrlSchema(['postgres', 'postgresql']),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  PUBLIC_URL: createUrlSchema(['https', 'http']).transform((url) => url.replace(/\/+$/, '')),
  JWT_SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: createUrlSchema(['smtps', 'smtp']),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must contain an e-mail address'),
  /** The JSON key file of a Firebase service account. Without it, no pushes are sent. */
  FCM_CREDENTIALS_FILE: z.string().optional(),
  MECHANICS_ENABLED: z.stringbool().default(false),
  MINIMUM_APP_VERSION: appVersionSchema.optional(),
  APP_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}$/)
    .optional(),
  /** The SHA-256 fingerprints of the app's signing certificates, separated by commas. */
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((text) => text.split(','))
    .pipe(
      z.array(
        z
          .string()
          .trim()
          .toUpperCase()
          .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/),
      ),
    )
    .optional(),
  TRUSTED_PROXIES: addressRangesSchema.optional(),
  USER_REQUESTS_PER_MINUTE: positiveIntegerSchema.optional(),
  IP_REQUESTS_PER_MINUTE: positiveIntegerSchema.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  SHUTDOWN_TIMEOUT_SECONDS: positiveIntegerSchema.max(3600, 'must be at most 3600').default(25),
  ...billingEnvironmentSchema.shape,
});

export type Config = z.infer<typeof environmentSchema> & { fileStorage: FileStorageConfig };

function omitBlankVariables(environment: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
}

function createConfigError(issues: z.core.$ZodIssue[]): Error {
  return new Error(issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`).join('\n'));
}

/** Throws one error with a line for each invalid variable. A blank variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = omitBlankVariables(environment);
  const settings = environmentSchema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  const fileStorage = selectFileStorageSchema(variables).safeParse(variables);
  if (!settings.success || !fileStorage.success) {
    throw createConfigError([settings, fileStorage].flatMap((result) => result.error?.issues ?? []));
  }
  return { ...settings.data, fileStorage: fileStorage.data };
}

/** Like `parseConfig`, for the variables of the file storage only. */
export function parseFileStorageConfig(environment: NodeJS.ProcessEnv): FileStorageConfig {
  const variables = omitBlankVariables(environment);
  const result = selectFileStorageSchema(variables).safeParse(variables);
  if (!result.success) {
    throw createConfigError(result.error.issues);
  }
  return result.data;
}
