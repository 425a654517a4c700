import { z } from 'zod';

/** Every image counts as 'jpg', because the server stores it as a JPEG. */
export const fileFormatSchema = z.enum(['jpg', 'pdf']);
export type FileFormat = z.infer<typeof fileFormatSchema>;

export const FILE_SIGNATURE_BYTES = 12;

/** Recognizes a PDF, JPEG, PNG or WebP by the first `FILE_SIGNATURE_BYTES` of `bytes`. */
export function detectFileFormat(bytes: Uint8Array): FileFormat | undefined {
  const signature = String.fromCharCode(...bytes.subarray(0, FILE_SIGNATURE_BYTES));
  if (signature.startsWith('%PDF-')) {
    return 'pdf';
  }
  return /^(\xFF\xD8\xFF|\x89PNG|RIFF.{4}WEBP)/s.test(signature) ? 'jpg' : undefined;
}
