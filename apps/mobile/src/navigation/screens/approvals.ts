import { AccessorialPricesScreen } from '../../features/approvals/AccessorialPricesScreen.tsx';
import { ApprovalsScreen } from '../../features/approvals/ApprovalsScreen.tsx';
import { LoadComparisonScreen } from '../../features/approvals/LoadComparisonScreen.tsx';
import { LoadReviewScreen } from '../../features/approvals/LoadReviewScreen.tsx';
import { AuditLogScreen } from '../../features/audit/AuditLogScreen.tsx';
import { LoadHistoryScreen } from '../../features/audit/LoadHistoryScreen.tsx';
import { EnterLoadScreen } from '../../features/load-form/EnterLoadScreen.tsx';
import { LoadSearchScreen } from '../../features/load-search/LoadSearchScreen.tsx';
import type { ApprovalRoutes } from '../../routes/approvals.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

export const APPROVAL_SCREENS: ScreenDefinitions<ApprovalRoutes> = {
  Approvals: { component: ApprovalsScreen, audience: ['broker'] },
  LoadReview: { component: LoadReviewScreen, audience: ['broker'] },
  LoadComparison: { component: LoadComparisonScreen, audience: ['broker'] },
  LoadHistory: { component: LoadHistoryScreen, audience: ['broker', 'driver'] },
  LoadSearch: { component: LoadSearchScreen, audience: ['broker'] },
  EnterLoad: { component: EnterLoadScreen, audience: ['broker'], isSheet: true },
  AccessorialPrices: { component: AccessorialPricesScreen, audience: ['broker'], isSheet: true },
  AuditLog: { component: AuditLogScreen, audience: ['broker'] },
};
