import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Semaphore } from 'async-mutex';
import { HttpError } from '../../../http/errors.ts';
import type { TableOutcome } from './table-worker.ts';
import type { Table, TableRequest } from './table.ts';

/** A small workbook with one distant cell expands to billions of empty cells. */
const MAX_WORKER_HEAP_MB = 384;
const workerSemaphore = new Semaphore(2);

async function parseInWorker(request: TableRequest): Promise<TableOutcome> {
  const worker = new Worker(new URL('./table-worker.ts', import.meta.url), {
    workerData: request,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: MAX_WORKER_HEAP_MB },
  });
  try {
    const [outcome] = (await once(worker, 'message')) as [TableOutcome];
    return outcome;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY') {
      throw new HttpError(413, 'IMPORT_FILE_TOO_LARGE', `Parsing the file needs more than ${MAX_WORKER_HEAP_MB} MB`);
    }
    throw error;
  }
}

/** Parses CSV or XLSX bytes in a worker thread, since a large file takes seconds of CPU time. */
export async function readTable(request: TableRequest): Promise<Table> {
  const outcome = await workerSemaphore.runExclusive(() => parseInWorker(request));
  if ('table' in outcome) {
    return outcome.table;
  }
  throw new HttpError(outcome.statusCode, outcome.code, outcome.message);
}
