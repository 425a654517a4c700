import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { findEffectiveVersion, type EffectiveDated } from '@fuel-fleet/domain/effective-dates';
import { findNextVersion, sortVersionsNewestFirst } from '@fuel-fleet/domain/version-history';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../data/queries/current-time.ts';
import { useFormatter } from '../i18n/formatter-context.ts';
import { Badge } from '../ui/Badge.tsx';
import { Banner } from '../ui/Banner.tsx';
import { ListCard } from '../ui/Card.tsx';
import { ListRow } from '../ui/ListRow.tsx';

interface VersionHistoryProps<Version> {
  versions: readonly Version[];
  describeVersion: (version: Version) => { title: string; detail?: string | null };
  renderAction?: (version: Version) => ReactNode;
}

/** The versions of a rate or tax setting, newest first. */
export function VersionHistory<Version extends EffectiveDated & { id: string }>({
  versions,
  describeVersion,
  renderAction,
}: VersionHistoryProps<Version>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const currentVersion = findEffectiveVersion(versions, today);

  function renderVersion(version: Version): ReactNode {
    const { id, effectiveFrom } = version;
    const { title, detail } = describeVersion(version);
    const start =
      effectiveFrom === null
        ? t('fleet.versions.fromStart')
        : t('fleet.versions.fromDate', { date: formatter.formatDate(effectiveFrom) });
    return (
      <ListRow
        key={id}
        title={title}
        subtitle={detail ? `${detail}\n${start}` : start}
        trailing={
          <>
            {version === currentVersion && <Badge tone="success" label={t('fleet.versions.current')} />}
            {effectiveFrom !== null && effectiveFrom > today && (
              <Badge tone="info" label={t('fleet.versions.scheduled')} />
            )}
            {renderAction?.(version)}
          </>
        }
      />
    );
  }

  return <ListCard>{sortVersionsNewestFirst(versions).map(renderVersion)}</ListCard>;
}

interface NextVersionBannerProps {
  versions: readonly EffectiveDated[];
  effectiveFrom: LocalDate;
}

/** Warns that a change from `effectiveFrom` ends where an existing version starts. Otherwise renders nothing. */
export function NextVersionBanner({ versions, effectiveFrom }: NextVersionBannerProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nextStartDate = findNextVersion(versions, effectiveFrom)?.effectiveFrom;
  if (!nextStartDate) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={CalendarClock}
      title={t('fleet.versions.nextVersion', { date: formatter.formatDate(nextStartDate) })}
    />
  );
}
