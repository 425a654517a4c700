import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { catchError, defer, EMPTY } from 'rxjs';
import { useObservable, useSubjectValue } from '../../data/queries/use-observable.ts';
import type { Account } from '../../data/session/account.ts';
import { useSessionManager } from '../../data/session/session-context.ts';
import { observeUnsentItemCount } from '../../data/sync/unsent-records.ts';
import { Banner } from '../../ui/Banner.tsx';

/** Renders nothing when everything is sent. */
function UnsentCountBanner({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  // The database may be what failed, and no error boundary surrounds the recovery screen.
  const counts = useMemo(() => defer(() => observeUnsentItemCount(account)).pipe(catchError(() => EMPTY)), [account]);
  const count = useObservable(counts) ?? 0;
  return (
    count > 0 && (
      <Banner
        tone="success"
        icon={ShieldCheck}
        title={t('recovery.unsentTitle', { count })}
        message={t('recovery.unsentMessage')}
      />
    )
  );
}

/** Warns against the usual remedy for a broken app, a reinstall. Without an open account, the count is unknown. */
export function UnsentWorkBanner(): ReactNode {
  const { t } = useTranslation();
  const { account } = useSubjectValue(useSessionManager().state);
  return account ? <UnsentCountBanner account={account} /> : <Banner icon={Info} title={t('recovery.unsentMessage')} />;
}
