import type { RepairStatus } from '@fuel-fleet/domain/repairs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge.tsx';
import type { Tone } from '../../ui/tokens.ts';

export const REPAIR_STATUS_TONES: Record<RepairStatus, Tone> = { open: 'warning', accepted: 'info', done: 'success' };

export function RepairStatusBadge({ status }: { status: RepairStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`chat.repairs.status.${status}`)} tone={REPAIR_STATUS_TONES[status]} />;
}
