import type { RequestStatus } from '@fuel-fleet/domain/schedule-requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncBadge } from '../../../components/SyncBadge.tsx';
import { Badge } from '../../../ui/Badge.tsx';
import { Column } from '../../../ui/layout.tsx';
import { useIsCompactLayout } from '../../../ui/theme.ts';
import type { Tone } from '../../../ui/tokens.ts';
import type { RequestView } from './request-views.ts';

const STATUS_TONES: Record<RequestStatus, Tone> = { pending: 'info', approved: 'success', denied: 'danger' };

export function RequestStatusBadge({ request: { status, syncState } }: { request: RequestView }): ReactNode {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  return (
    <Column gap="xs" align={isCompactLayout ? 'flex-start' : 'flex-end'}>
      <Badge tone={STATUS_TONES[status]} label={t(`schedule.request.status.${status}`)} />
      {syncState !== 'synced' && <SyncBadge syncState={syncState} />}
    </Column>
  );
}
