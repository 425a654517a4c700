import type { ImportResult } from '@fuel-fleet/domain/imports';
import Building from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Banner } from '../../ui/Banner.tsx';
import { HeroCard, HeroFigure } from '../../ui/HeroCard.tsx';
import { Row } from '../../ui/layout.tsx';
import { useIsNarrowLayout } from '../../ui/theme.ts';
import { SPACING } from '../../ui/tokens.ts';

const MAX_LISTED_NAMES = 6;
const NEW_RECORD_ICONS = { newZones: MapPin, newCompanies: Building };

function NewRecordsBanner({ type, names }: { type: keyof typeof NEW_RECORD_ICONS; names: string[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (names.length === 0) {
    return null;
  }
  const omittedCount = names.length - MAX_LISTED_NAMES;
  const remainder = omittedCount > 0 ? [t('imports.preview.moreNames', { count: omittedCount })] : [];
  return (
    <Banner
      tone="info"
      icon={NEW_RECORD_ICONS[type]}
      title={t(`imports.preview.${type}`, { count: names.length })}
      message={formatter.formatList([...names.slice(0, MAX_LISTED_NAMES), ...remainder])}
    />
  );
}

export function PreviewSummary({ result }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { createdCount, updatedCount, unchangedCount, refusedCount } = result;
  const isNarrowLayout = useIsNarrowLayout();
  const outcomes = [
    { name: 'create', count: createdCount },
    { name: 'update', count: updatedCount },
    { name: 'unchanged', count: unchangedCount },
    { name: 'refused', count: refusedCount },
  ] as const;
  return (
    <>
      <HeroCard>
        <HeroFigure
          size="display"
          label={t('imports.preview.ready')}
          value={formatter.formatNumber(createdCount + updatedCount)}
        />
        <Row justify="space-between" canWrap style={styles.outcomes}>
          {outcomes.map(({ name, count }) => (
            <View key={name} style={isNarrowLayout && styles.halfWidth}>
              <HeroFigure
                label={t(`imports.preview.${name}`)}
                value={formatter.formatNumber(count)}
                isNegative={name === 'refused' && count > 0}
              />
            </View>
          ))}
        </Row>
      </HeroCard>
      <NewRecordsBanner type="newCompanies" names={result.newCompanyNames} />
      <NewRecordsBanner type="newZones" names={result.newZoneNames} />
      {refusedCount > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t('imports.preview.refusedNotice')}
          message={t('imports.preview.refusedNoticeMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outcomes: { columnGap: 0, rowGap: SPACING.md },
  halfWidth: { minWidth: '50%' },
});
