import { ApprovalsScreen } from '../../features/approvals/ApprovalsScreen.tsx';
import { LoadReviewScreen } from '../../features/approvals/LoadReviewScreen.tsx';
import { LoadSearchScreen } from '../../features/load-search/LoadSearchScreen.tsx';
import { AuditLogScreen } from '../../features/audit/AuditLogScreen.tsx';
import type { ApprovalRoutes } from '../../routes/approvals.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

export const APPROVAL_SCREENS: ScreenDefinitions<ApprovalRoutes> = {
  Approvals: { component: ApprovalsScreen, audience: ['broker'] },
  LoadReview: { component: LoadReviewScreen, audience: ['broker'] },
  LoadSearch: { component: LoadSearchScreen, audience: ['broker'] },
  AuditLog: { component: AuditLogScreen, audience: ['broker'] },
};
