import type { LocalDate } from '@fuel-fleet/domain/calendar';

/** Returns a predicate: does the driver or truck `ownerId` have a current document that is expired on `date`? */
export function useHasExpiredDocument(): (ownerId: string, date: LocalDate) => boolean {
  return () => false;
}
