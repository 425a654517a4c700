import type { MemberSyncStatus } from '@fuel-fleet/domain/members';
import { useTranslation } from 'react-i18next';
import { useReport } from '../../../data/api/use-report.ts';
import { useFormatter } from '../../../i18n/formatter-context.ts';

/** Describes when a member's phone last synced. Returns undefined while fetching. */
export function useLastSyncText(userId: string): string | undefined {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data: report, isError } = useReport<MemberSyncStatus>(`/users/${userId}/sync-status`);
  if (report === undefined) {
    return isError ? t('fleet.member.syncUnknown') : undefined;
  }
  const { lastSyncedAt } = report.result;
  return lastSyncedAt === null ? t('fleet.member.neverSynced') : formatter.formatDateTime(lastSyncedAt);
}
