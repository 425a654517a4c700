import { finished } from 'node:stream/promises';
import readXlsxFile from 'read-excel-file/universal';
import yauzl from 'yauzl';
import { HttpError } from '../../../http/errors.ts';

const MAX_UNCOMPRESSED_BYTES = 64 * 1024 ** 2;

/** A workbook stores 0.045 as 4.4999999999999998E-2. Excel shows 15 significant digits of it. */
const NUMBER_FORMAT = new Intl.NumberFormat('en-CA', { useGrouping: false, maximumSignificantDigits: 15 });

export interface Sheet {
  name?: string;
  rows: string[][];
}

export function isZipArchive(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}

async function assertUncompressedSize(bytes: Buffer): Promise<void> {
  const archive = await yauzl.fromBufferPromise(bytes);
  let sizeBytes = 0;
  for await (const entry of archive.eachEntry()) {
    sizeBytes += entry.uncompressedSize;
    if (sizeBytes > MAX_UNCOMPRESSED_BYTES) {
      throw new HttpError(413, 'IMPORT_FILE_TOO_LARGE', `The workbook expands beyond ${MAX_UNCOMPRESSED_BYTES} bytes`);
    }
    // The stream fails as soon as an entry exceeds its declared size.
    const content = await archive.openReadStreamPromise(entry);
    await finished(content.resume());
  }
}

function formatCellValue(value: unknown): string {
  if (value instanceof Date) {
    return value.toISOString().slice(0, 10);
  }
  return typeof value === 'number' ? NUMBER_FORMAT.format(value) : String(value ?? '');
}

export async function parseWorkbook(bytes: Buffer): Promise<Sheet[]> {
  await assertUncompressedSize(bytes);
  const sheets = await readXlsxFile(new Uint8Array(bytes).buffer);
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(formatCellValue)) }));
}
