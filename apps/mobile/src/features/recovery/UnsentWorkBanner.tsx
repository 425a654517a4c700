import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { catchError, defer, EMPTY } from 'rxjs';
import { useObservable, useSubjectValue } from '../../data/queries/use-observable.ts';
import { useSessionManager } from '../../data/session/session-context.ts';
import type { Outbox } from '../../data/sync/outbox.ts';
import { countUnsentRecords } from '../../data/sync/unsent-records.ts';
import { Banner } from '../../ui/Banner.tsx';

/** Renders nothing when everything is sent. */
function OutboxBanner({ outbox }: { outbox: Outbox }): ReactNode {
  const { t } = useTranslation();
  // The database may be what failed, and no error boundary surrounds the recovery screen.
  const entries = useObservable(
    useMemo(() => defer(() => outbox.observeEntries()).pipe(catchError(() => EMPTY)), [outbox]),
  );
  const count = countUnsentRecords(entries ?? []);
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
  return account ? (
    <OutboxBanner outbox={account.outbox} />
  ) : (
    <Banner icon={Info} title={t('recovery.unsentMessage')} />
  );
}
