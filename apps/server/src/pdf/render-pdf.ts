import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { TDocumentDefinitions } from 'pdfmake/interfaces.js';

/** It is copied to another thread, so it cannot hold functions. Name the styles and layouts of `pdf-styles.ts`. */
export interface PdfDefinition extends Pick<TDocumentDefinitions, 'content' | 'info' | 'pageOrientation' | 'styles'> {
  /** Printed on every page, beside the page number. */
  footerText?: string;
}

let previousRender: Promise<unknown> = Promise.resolve();

async function renderInWorker(definition: PdfDefinition): Promise<Buffer> {
  // Without `execArgv`, the thread would inherit the loader of a development or test process.
  const worker = new Worker(new URL('./pdf-worker.ts', import.meta.url), { workerData: definition, execArgv: [] });
  const [bytes] = (await once(worker, 'message')) as [Uint8Array];
  return Buffer.from(bytes);
}

/**
 * Renders letter-size pages with page numbers, in Roboto, which has no arrow glyph. pdfmake is CPU-bound, so it runs
 * in a worker thread. Documents render one at a time, which bounds the CPU and memory of a burst of exports.
 */
export function renderPdf(definition: PdfDefinition): Promise<Buffer> {
  const render = previousRender.then(() => renderInWorker(definition));
  previousRender = render.catch(() => undefined);
  return render;
}
