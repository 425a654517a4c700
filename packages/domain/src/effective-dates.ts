import type { LocalDate } from './calendar.ts';

export interface EffectiveDated {
  /** Null on the first version, which has no start date. */
  effectiveFrom: LocalDate | null;
}

/** Returns the version with the latest `effectiveFrom` on or before `date`. */
export function findEffectiveVersion<Version extends EffectiveDated>(
  versions: readonly Version[],
  date: LocalDate,
): Version | undefined {
  const getStart = (version: Version): string => version.effectiveFrom ?? '';
  return versions
    .filter((version) => getStart(version) <= date)
    .sort((first, second) => (getStart(first) < getStart(second) ? -1 : 1))
    .at(-1);
}
