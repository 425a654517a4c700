import type { Breakdown, IncomeGroup } from '@fuel-fleet/domain/insights';

export type Ranking = 'litres' | 'loadCount' | 'margin' | 'lowestMargin';

/** The orders that each breakdown offers. The first is the default. */
export const RANKINGS: Record<Breakdown, Ranking[]> = {
  weeks: [],
  drivers: ['litres', 'loadCount'],
  trucks: [],
  companies: ['margin', 'lowestMargin'],
  routes: ['margin', 'lowestMargin'],
};

export interface RankedGroup extends IncomeGroup {
  /** The group's score as a fraction of the highest, from 0 to 1. */
  relativeScore?: number;
}

/** A group without a margin ranks last in both directions. */
function getScore(group: IncomeGroup, ranking: Ranking): number {
  if (ranking === 'litres' || ranking === 'loadCount') {
    return group[ranking];
  }
  if (group.margin === null) {
    return Number.MIN_SAFE_INTEGER;
  }
  return ranking === 'margin' ? Number(group.margin) : -Number(group.margin);
}

/** Keeps the order of `groups` when `ranking` is undefined. */
export function rankGroups(groups: IncomeGroup[], ranking: Ranking | undefined): RankedGroup[] {
  if (ranking === undefined) {
    return groups;
  }
  const highestScore = groups.reduce((highest, group) => Math.max(highest, getScore(group, ranking)), Number.MIN_VALUE);
  return groups
    .map((group) => ({ ...group, relativeScore: Math.max(getScore(group, ranking), 0) / highestScore }))
    .sort((first, second) => getScore(second, ranking) - getScore(first, ranking));
}
