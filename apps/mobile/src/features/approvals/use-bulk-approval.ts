import { MAX_BULK_APPROVALS, type BulkApprovalResponse } from '@fuel-fleet/domain/approvals';
import type { ErrorCode } from '@fuel-fleet/domain/errors';
import { sumMoney } from '@fuel-fleet/domain/money';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiClient } from '../../data/api/api-client.ts';
import { useCommand } from '../../data/api/use-command.ts';
import type { LoadView } from '../../data/queries/loads.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useConfirm } from '../../ui/ConfirmDialog.tsx';
import { useToast } from '../../ui/Toast.tsx';

interface RefusedApproval {
  bolNumber: string;
  code: ErrorCode;
}

export interface BulkApproval {
  selectedIds: string[];
  /** The pay of the selected loads, formatted. */
  totalText: string;
  selectLoads: (loadIds: string[]) => void;
  approveSelection: () => void;
  isApproving: boolean;
  error: Error | null;
  /** The loads that the last approval left out. */
  refusals: RefusedApproval[];
  dismissRefusals: () => void;
}

async function sendApprovals(api: ApiClient, loads: LoadView[]): Promise<RefusedApproval[]> {
  const refusals: RefusedApproval[] = [];
  for (let startIndex = 0; startIndex < loads.length; startIndex += MAX_BULK_APPROVALS) {
    const batch = loads.slice(startIndex, startIndex + MAX_BULK_APPROVALS);
    const body = { loads: batch.map(({ id, version, pay }) => ({ id, version, expectedPayAmount: pay?.payAmount })) };
    const { results } = await api.sendRequest<BulkApprovalResponse>('POST', '/loads/approve', { body });
    for (const [index, { bolNumber }] of batch.entries()) {
      const code = results[index]?.code;
      if (code !== undefined) {
        refusals.push({ bolNumber, code });
      }
    }
  }
  return refusals;
}

/** Every ready load is selected until the broker changes the selection. After that, a load that arrives is not. */
export function useBulkApproval(readyLoads: LoadView[]): BulkApproval {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const command = useCommand(sendApprovals);
  const [chosenIds, setChosenIds] = useState<Set<string>>();
  const selectedLoads = readyLoads.filter((load) => chosenIds?.has(load.id) ?? true);
  const totalText = formatter.formatMoney(sumMoney(selectedLoads.flatMap((load) => load.pay?.payAmount ?? [])));

  function reportResult(refusals: RefusedApproval[], loads: LoadView[]): void {
    const count = loads.length - refusals.length;
    showToast(t('approvals.bulk.approved', { count }), count > 0 ? 'success' : 'error');
  }

  async function confirmAndApprove(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: ClipboardCheck,
      title: t('approvals.bulk.confirmTitle', { count: selectedLoads.length }),
      message: t('approvals.bulk.confirmMessage', { total: totalText }),
      confirmLabel: t('approvals.review.approve'),
    });
    if (isConfirmed) {
      // These are the versions and amounts from before the dialog opened, which its total describes.
      command.mutate(selectedLoads, { onSuccess: reportResult });
    }
  }

  return {
    selectedIds: selectedLoads.map((load) => load.id),
    totalText,
    selectLoads: (loadIds) => setChosenIds(new Set(loadIds)),
    approveSelection: () => void confirmAndApprove(),
    isApproving: command.isPending,
    error: command.error,
    refusals: command.data ?? [],
    dismissRefusals: command.reset,
  };
}
