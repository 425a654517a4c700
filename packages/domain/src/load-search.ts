import { z } from 'zod';
import { createTextSchema, idSchema, localDateSchema } from './fields.ts';
import { loadStatusSchema, normalizeBolNumber, type LoadRecord } from './loads.ts';
import { createCursorSchema, pageLimitSchema } from './paging.ts';

export const MAX_BOL_SEARCH_LENGTH = 100;

/** The criteria that a load's field of the same name must equal. */
export const EXACT_SEARCH_FIELDS = ['status', 'driverId', 'terminalId', 'stationId'] as const;

const loadCriteriaSchema = z
  .object({
    /** The start or the end of a BOL number, in any case. */
    bolNumber: createTextSchema(MAX_BOL_SEARCH_LENGTH),
    status: loadStatusSchema,
    driverId: idSchema,
    terminalId: idSchema,
    stationId: idSchema,
    /** Inclusive bounds on `localDate`. */
    firstDate: localDateSchema,
    lastDate: localDateSchema,
  })
  .partial();
export type LoadCriteria = z.infer<typeof loadCriteriaSchema>;

export const loadSearchQuerySchema = loadCriteriaSchema.extend({
  cursor: createCursorSchema(idSchema).optional(),
  limit: pageLimitSchema,
});
export type LoadSearchQuery = z.infer<typeof loadSearchQuerySchema>;

/** Applies the criteria of `GET /loads` to a load in memory. */
export function matchesLoadCriteria(load: LoadRecord, criteria: LoadCriteria): boolean {
  const { firstDate = load.localDate, lastDate = load.localDate } = criteria;
  const bolNumber = normalizeBolNumber(load.bolNumber);
  const searchText = normalizeBolNumber(criteria.bolNumber ?? '');
  return (
    EXACT_SEARCH_FIELDS.every((field) => criteria[field] === undefined || criteria[field] === load[field]) &&
    (bolNumber.startsWith(searchText) || bolNumber.endsWith(searchText)) &&
    load.localDate >= firstDate &&
    load.localDate <= lastDate
  );
}
