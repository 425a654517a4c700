import { splitIntoBatches } from '@fuel-fleet/domain/collections';

/** A statement takes at most 65,535 parameters, and compiling a larger one would hold up other requests. */
const ROWS_PER_INSERT = 1000;

export function splitIntoInsertBatches<Row>(rows: readonly Row[]): Row[][] {
  return splitIntoBatches(rows, ROWS_PER_INSERT);
}
