import { detectFileFormat, FILE_SIGNATURE_BYTES, type FileFormat } from '@fuel-fleet/domain/file-format';
import { MAX_FILE_BYTES } from '@fuel-fleet/domain/files';
import { ApiError } from '../api/api-error.ts';

/** Throws the error that the server would answer. */
export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new ApiError(413, 'PAYLOAD_TOO_LARGE', `sizeBytes=${sizeBytes} exceeds ${MAX_FILE_BYTES}`);
  }
}

export async function readFileFormat(content: Blob): Promise<FileFormat | undefined> {
  // React Native's Blob has no `arrayBuffer`; its Response has.
  const signature = await new Response(content.slice(0, Math.min(content.size, FILE_SIGNATURE_BYTES))).arrayBuffer();
  return detectFileFormat(new Uint8Array(signature));
}
