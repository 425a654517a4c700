import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { catchError, defer, EMPTY } from 'rxjs';
import { useObservable } from '../../data/queries/use-observable.ts';
import type { Outbox } from '../../data/sync/outbox.ts';
import { countUnsentRecords } from '../../data/sync/unsent-records.ts';
import { Banner } from '../../ui/Banner.tsx';

/** Warns against the usual remedy for a broken app, a reinstall. Renders nothing when everything is sent. */
export function UnsentWorkBanner({ outbox }: { outbox: Outbox }): ReactNode {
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
