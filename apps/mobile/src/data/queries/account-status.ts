import { isConsentCurrent, type AccountStatus } from '@fuel-fleet/domain/privacy';
import { useReport } from '../api/use-report.ts';

/** Until the server has answered once, assumes that the user has a password and asks for no consent. */
export function useAccountStatus(): AccountStatus & { needsConsent: boolean } {
  const status = useReport<AccountStatus>('/account').data?.result;
  if (status === undefined) {
    return { hasPassword: true, consent: null, needsConsent: false };
  }
  return { ...status, needsConsent: !isConsentCurrent(status.consent) };
}
