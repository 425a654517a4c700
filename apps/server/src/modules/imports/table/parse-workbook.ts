import { buffer } from 'node:stream/consumers';
import readXlsxFile from 'read-excel-file/universal';
import yauzl from 'yauzl';
import { HttpError } from '../../../http/errors.ts';
import { applyZeroPadding, type WorkbookParts } from './zero-padding.ts';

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

/** Refuses a workbook that expands beyond the limit. */
async function readWorkbookParts(bytes: Buffer): Promise<WorkbookParts> {
  const parts: WorkbookParts = new Map();
  const archive = await yauzl.fromBufferPromise(bytes);
  let sizeBytes = 0;
  for await (const entry of archive.eachEntry()) {
    sizeBytes += entry.uncompressedSize;
    if (sizeBytes > MAX_UNCOMPRESSED_BYTES) {
      throw new HttpError(413, 'IMPORT_FILE_TOO_LARGE', `The workbook expands beyond ${MAX_UNCOMPRESSED_BYTES} bytes`);
    }
    // The stream fails as soon as an entry exceeds its declared size.
    parts.set(entry.fileName, await buffer(await archive.openReadStreamPromise(entry)));
  }
  return parts;
}

function formatCellValue(value: unknown): string {
  if (value instanceof Date) {
    return value.toISOString().slice(0, 10);
  }
  return typeof value === 'number' ? NUMBER_FORMAT.format(value) : String(value ?? '');
}

export async function parseWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const parts = await readWorkbookParts(bytes);
  const sheets = await readXlsxFile(new Uint8Array(bytes).buffer);
  return sheets.map(({ sheet, data }) => {
    const rows = data.map((row) => row.map(formatCellValue));
    applyZeroPadding(parts, sheet, rows);
    return { name: sheet, rows };
  });
}
