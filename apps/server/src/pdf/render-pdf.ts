import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Language } from '@fuel-fleet/domain/language';
import type { TDocumentDefinitions } from 'pdfmake/interfaces.js';

/** It is copied to another thread, so it cannot hold functions. Name the styles and layouts of `pdf-styles.ts`. */
export interface PdfDefinition extends Pick<TDocumentDefinitions, 'content' | 'info' | 'pageOrientation' | 'styles'> {
  /** Printed on every page, beside the page number. */
  footerText?: string;
  /** Sets the language of the page numbers and of the metadata. The default is English. */
  language?: Language;
}

const WORKER_IDLE_TIMEOUT_MS = 30_000;

let previousRender: Promise<unknown> = Promise.resolve();
/** Starting a thread takes several times as long as rendering a statement, so the last one is kept for a while. */
let idleWorker: Worker | undefined;
let idleTimer: NodeJS.Timeout | undefined;

function startWorker(): Worker {
  // Without `execArgv`, the thread would inherit the loader of a development or test process.
  return new Worker(new URL('./pdf-worker.ts', import.meta.url), { execArgv: [] });
}

function takeIdleWorker(): Worker | undefined {
  const worker = idleWorker;
  idleWorker = undefined;
  clearTimeout(idleTimer);
  return worker;
}

function keepIdleWorker(worker: Worker): void {
  worker.unref();
  idleWorker = worker;
  idleTimer = setTimeout(() => void takeIdleWorker()?.terminate(), WORKER_IDLE_TIMEOUT_MS).unref();
}

async function renderInWorker(definition: PdfDefinition): Promise<Buffer> {
  const worker = takeIdleWorker() ?? startWorker();
  worker.ref();
  worker.postMessage(definition);
  // A failed render ends its thread, which rejects here.
  const [bytes] = (await once(worker, 'message')) as [Uint8Array];
  keepIdleWorker(worker);
  return Buffer.from(bytes);
}

/**
 * Renders letter-size pages with page numbers. The fonts have no italics and no arrows. pdfmake is CPU-bound, so it
 * runs in a worker thread. Documents render one at a time, which bounds the CPU and memory of a burst of exports.
 */
export function renderPdf(definition: PdfDefinition): Promise<Buffer> {
  const render = previousRender.then(() => renderInWorker(definition));
  previousRender = render.catch(() => undefined);
  return render;
}
