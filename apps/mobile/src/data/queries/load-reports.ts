import type { AccessorialPrices } from '@fuel-fleet/domain/accessorials';
import type { LoadHistoryEntry } from '@fuel-fleet/domain/audit';
import type { LoadRecord } from '@fuel-fleet/domain/loads';
import type { UseQueryResult } from '@tanstack/react-query';
import { useReport, type Report } from '../api/use-report.ts';

/** Oldest first. */
export function useLoadHistory(loadId: string): UseQueryResult<Report<{ entries: LoadHistoryEntry[] }>> {
  return useReport(`/loads/${loadId}/history`);
}

export function useDuplicateLoads(loadId: string): UseQueryResult<Report<{ loads: LoadRecord[] }>> {
  return useReport(`/loads/${loadId}/duplicates`);
}

export function useAccessorialPrices(): UseQueryResult<Report<AccessorialPrices>> {
  return useReport('/accessorial-prices');
}
