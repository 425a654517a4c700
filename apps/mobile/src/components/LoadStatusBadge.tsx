import type { LoadStatus } from '@fuel-fleet/domain/loads';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge.tsx';
import type { Tone } from '../ui/tokens.ts';

const STATUS_TONES: Record<LoadStatus, Tone> = { submitted: 'info', approved: 'success', rejected: 'danger' };

export function LoadStatusBadge({ status }: { status: LoadStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`loads.status.${status}`)} />;
}
