import { parentPort, workerData } from 'node:worker_threads';
import { HttpError, UnprocessableError } from '../../../http/errors.ts';
import { parseTable } from './parse-table.ts';
import type { Table, TableRequest } from './table.ts';

// The entry point of the thread that `readTable` starts. It parses `workerData`, posts the outcome and exits.

/** An error loses its own properties between threads, so they travel as data. */
export type TableOutcome = { table: Table } | Pick<HttpError, 'statusCode' | 'code' | 'message'>;

async function getOutcome(request: TableRequest): Promise<TableOutcome> {
  try {
    return { table: await parseTable(request) };
  } catch (error) {
    const { statusCode, code, message } =
      error instanceof HttpError
        ? error
        : new UnprocessableError('IMPORT_FILE_UNREADABLE', `The file is not valid CSV or XLSX (${String(error)})`);
    return { statusCode, code, message };
  }
}

parentPort?.postMessage(await getOutcome(workerData as TableRequest));
