import type { DocumentState } from '@fuel-fleet/domain/compliance';
import { useFleetCompliance, type OwnerCompliance } from './fleet-compliance.ts';

export interface ComplianceCounts {
  expiringCount: number;
  expiredCount: number;
  missingCount: number;
}

export function countDocumentStates(fleetCompliance: OwnerCompliance[]): ComplianceCounts {
  const items = fleetCompliance.flatMap((compliance) => compliance.items);
  const countItems = (state: DocumentState): number => items.filter((item) => item.state === state).length;
  return {
    expiringCount: countItems('expiring'),
    expiredCount: countItems('expired'),
    missingCount: countItems('missing'),
  };
}

/** Counts the current documents of active drivers and trucks. Returns undefined while reading. */
export function useComplianceCounts(): ComplianceCounts | undefined {
  const fleetCompliance = useFleetCompliance();
  return fleetCompliance && countDocumentStates(fleetCompliance);
}
