import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasBolDetails, useUnsavedLoadDraft } from '../../data/queries/load-draft.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Banner } from '../../ui/Banner.tsx';

/** Leads back to a load that was typed but not saved, which the broker would otherwise never receive. */
export function DraftBanner(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const values = useUnsavedLoadDraft()?.values;
  if (values === undefined || !hasBolDetails(values)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={FilePen}
      title={t('loads.draftTitle')}
      message={joinDetails(values.bolNumber, formatter.formatDateTime(values.loadedAt))}
      actionLabel={t('loads.finishDraft')}
      onPress={() => navigation.navigate('NewLoad')}
    />
  );
}
