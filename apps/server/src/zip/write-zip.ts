import { Readable } from 'node:stream';
import type { Instant } from '@fuel-fleet/domain/calendar';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  readContent: () => Promise<Buffer | Readable>;
}

const COMPRESSED_FORMAT_PATTERN = /\.(jpg|pdf)$/;

/** Reads each entry when the archive reaches it. A failed read aborts the stream, so no archive is silently partial. */
export function createZipStream(entries: ZipEntry[], modifiedAt: Instant): Readable {
  const archive = new ZipFile();
  const output = archive.outputStream as Readable;
  const abortOutput = (error: Error): void => void output.destroy(error);
  archive.on('error', abortOutput);

  for (const { path, readContent } of entries) {
    const options = { compress: !COMPRESSED_FORMAT_PATTERN.test(path), mtime: new Date(modifiedAt) };
    archive.addReadStreamLazy(path, options, (onOpened) => {
      readContent().then((content) => onOpened(null, Readable.from(content).on('error', abortOutput)), abortOutput);
    });
  }
  archive.end();
  return output;
}
