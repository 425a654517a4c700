import { z } from 'zod';

export const MAX_FILE_BYTES = 15 * 1024 * 1024;

const FILE_PATH_PREFIX = 'files/';

export const filePathSchema = z
  .string('REQUIRED')
  .toLowerCase()
  .regex(/^files\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'FILE_PATH_INVALID');

export const fileVariantSchema = z.enum(['original', 'thumbnail']);
export type FileVariant = z.infer<typeof fileVariantSchema>;

/** The path derives from the id, so a record can name a file before it is uploaded. */
export function buildFilePath(fileId: string): string {
  return `${FILE_PATH_PREFIX}${fileId}`;
}

export function getFileId(filePath: string): string {
  return filePath.slice(FILE_PATH_PREFIX.length);
}
