import type { LocalDate } from './calendar.ts';
import type { EffectiveDated } from './effective-dates.ts';

export function sortVersionsNewestFirst<Version extends EffectiveDated>(versions: readonly Version[]): Version[] {
  return [...versions].sort((first, second) => ((first.effectiveFrom ?? '') < (second.effectiveFrom ?? '') ? 1 : -1));
}

/** Returns the version that ends one which starts on `effectiveFrom`. */
export function findNextVersion<Version extends EffectiveDated>(
  versions: readonly Version[],
  effectiveFrom: LocalDate | null,
): Version | undefined {
  const laterVersions = versions.filter((version) => (version.effectiveFrom ?? '') > (effectiveFrom ?? ''));
  return sortVersionsNewestFirst(laterVersions).at(-1);
}
