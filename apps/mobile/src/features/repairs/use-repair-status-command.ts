import type { RepairRequestRecord, RepairStatusChange } from '@fuel-fleet/domain/repairs';
import type { UseMutationResult } from '@tanstack/react-query';
import { useCommand } from '../../data/api/use-command.ts';

export function useRepairStatusCommand(
  requestId: string,
): UseMutationResult<RepairRequestRecord, Error, RepairStatusChange> {
  return useCommand((api, body: RepairStatusChange) =>
    api.sendRequest<RepairRequestRecord>('POST', `/repair-requests/${requestId}/status`, { body }),
  );
}
