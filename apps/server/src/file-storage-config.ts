import { z } from 'zod';

const CANADIAN_AWS_REGIONS = ['ca-central-1', 'ca-west-1'];
const AWS_HOSTNAME_PATTERN = /\.(amazonaws\.(com|com\.cn|eu)|api\.aws)\.?$/;

export interface S3Options {
  bucket: string;
  region: string;
  /** Absent for AWS itself. */
  endpoint?: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export type FileStorageConfig = { kind: 'disk'; directory: string } | ({ kind: 's3' } & S3Options);

/** Returns a message for an AWS location outside Canada. Another provider's location cannot be told from its name. */
function findResidencyProblem({ region, endpoint }: S3Options): { variable: string; message: string } | undefined {
  const hostname = endpoint === undefined ? undefined : new URL(endpoint).hostname;
  if (hostname !== undefined && !AWS_HOSTNAME_PATTERN.test(hostname)) {
    return undefined;
  }
  if (!CANADIAN_AWS_REGIONS.includes(region)) {
    return { variable: 'S3_REGION', message: `must be an AWS region in Canada: ${CANADIAN_AWS_REGIONS.join(' or ')}` };
  }
  if (hostname?.split('.').includes(region) === false) {
    return { variable: 'S3_ENDPOINT', message: `must be an endpoint of S3_REGION=${region}` };
  }
  return undefined;
}

const diskSchema = z
  .object({ FILE_STORAGE_DIRECTORY: z.string('is required, unless the S3_* variables are set') })
  .transform((variables): FileStorageConfig => ({ kind: 'disk', directory: variables.FILE_STORAGE_DIRECTORY }));

const s3ValueSchema = z.string('is required with the other S3_* variables');

const s3Schema = z
  .object({
    FILE_STORAGE_DIRECTORY: z.never('cannot be set together with the S3_* variables').optional(),
    S3_BUCKET: s3ValueSchema,
    S3_REGION: s3ValueSchema,
    S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }).optional(),
    S3_ACCESS_KEY_ID: s3ValueSchema,
    S3_SECRET_ACCESS_KEY: s3ValueSchema,
  })
  .transform((variables, context): FileStorageConfig => {
    const options = {
      bucket: variables.S3_BUCKET,
      region: variables.S3_REGION,
      endpoint: variables.S3_ENDPOINT,
      accessKeyId: variables.S3_ACCESS_KEY_ID,
      secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
    };
    const problem = findResidencyProblem(options);
    if (problem !== undefined) {
      context.addIssue({ code: 'custom', path: [problem.variable], message: problem.message });
    }
    return { kind: 's3', ...options };
  });

export function selectFileStorageSchema(environment: NodeJS.ProcessEnv): z.ZodType<FileStorageConfig> {
  const hasS3Variable = Object.keys(s3Schema.in.shape).some((name) => name.startsWith('S3_') && name in environment);
  return hasS3Variable ? s3Schema : diskSchema;
}
