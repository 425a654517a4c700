import type { LoadRecord, ReviewFlag } from '@fuel-fleet/domain/loads';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EarlierDecisionBanner } from '../../components/LoadHistoryLinks.tsx';
import { useLoadFields } from '../../components/use-load-fields.ts';
import { useDuplicateLoads } from '../../data/queries/load-reports.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { FLAG_APPEARANCES } from './flag-appearances.ts';

function DuplicateBanner({ loadId }: { loadId: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { users } = useReferenceData();
  const duplicates = useDuplicateLoads(loadId).data?.result.loads ?? [];
  const [duplicate] = duplicates;
  const bannerProps = {
    ...FLAG_APPEARANCES.duplicate_bol,
    onPress: () => navigation.navigate('LoadComparison', { loadId }),
  };

  if (duplicate === undefined || duplicates.length > 1) {
    const title = t('approvals.review.duplicateCount', { count: Math.max(duplicates.length, 1) });
    return <Banner {...bannerProps} title={title} message={t('approvals.review.compare')} />;
  }
  return (
    <Banner
      {...bannerProps}
      title={t('approvals.review.duplicateOf', { name: users.get(duplicate.driverId)?.fullName })}
      message={joinDetails(
        formatter.formatDate(duplicate.localDate),
        t(`loads.status.${duplicate.status}`),
        t('approvals.review.compare'),
      )}
    />
  );
}

/** Says why a load needs a check. */
export function FlagBanner({ flag, load }: { flag: ReviewFlag; load: LoadRecord }): ReactNode {
  const { t } = useTranslation();
  const formatLoadFields = useLoadFields();
  const appearance = FLAG_APPEARANCES[flag];
  switch (flag) {
    case 'duplicate_bol':
      return <DuplicateBanner loadId={load.id} />;
    case 'reopened':
    case 'stale_edit':
      return <EarlierDecisionBanner load={load} />;
    case 'no_rate':
      return (
        <Banner {...appearance} title={t('errors.RATE_NOT_FOUND')} message={t('approvals.review.noRateMessage')} />
      );
    case 'photos_uploading':
      return (
        <Banner
          {...appearance}
          title={t('approvals.review.photosUploading', { count: load.missingFileIds.length })}
          message={t('approvals.review.photosUploadingMessage')}
        />
      );
    case 'unpriced_accessorials':
      return (
        <Banner {...appearance} title={t(`approvals.flag.${flag}`)} message={formatLoadFields(load).accessorials} />
      );
    default:
      return (
        <Banner {...appearance} title={t(`approvals.flag.${flag}`)} message={t(`approvals.flagMessage.${flag}`)} />
      );
  }
}
