import { getWeekStart } from '@fuel-fleet/domain/calendar';
import { timeZoneSchema } from '@fuel-fleet/domain/provinces';
import { getTaxRate, getWeeklyTax, type TaxHistory } from '@fuel-fleet/domain/tax';
import Building from 'lucide-react-native/icons/building';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SkeletonScreen } from '../../../components/SkeletonScreen.tsx';
import { StatusBanner } from '../../../components/StatusBanner.tsx';
import { VersionHistory } from '../../../components/VersionHistory.tsx';
import { useToday } from '../../../data/queries/current-time.ts';
import { useReferenceData } from '../../../data/queries/reference-data.ts';
import { useFormatter } from '../../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../../routes/routes.ts';
import { Button } from '../../../ui/Button.tsx';
import { ListCard } from '../../../ui/Card.tsx';
import { HeroCard, HeroFigure } from '../../../ui/HeroCard.tsx';
import { IconTile } from '../../../ui/Icon.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { ScreenHeader } from '../../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../../ui/ScrollContent.tsx';
import { SectionHeader } from '../../../ui/SectionHeader.tsx';
import { Text } from '../../../ui/Text.tsx';
import { MAX_CONTROL_FONT_SCALE } from '../../../ui/tokens.ts';
import { useTaxHistory } from './use-tax-history.ts';

function OrganisationRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name, province, timeZone } = useReferenceData().organisation;
  const listedTimeZone = timeZoneSchema.safeParse(timeZone).data;
  const timeZoneName = listedTimeZone ? t(`fleet.tax.timeZones.${listedTimeZone}`) : timeZone;
  return (
    <ListRow
      leading={<IconTile icon={Building} />}
      title={name}
      subtitle={`${t(`common.provinces.${province}`)}\n${timeZoneName}`}
      onPress={() => navigation.navigate('OrganisationForm')}
    />
  );
}

function RegisteredDriversRow({ history }: { history: TaxHistory }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const weekStart = getWeekStart(useToday());
  const drivers = [...useReferenceData().users.values()].filter((user) => user.role === 'driver' && user.active);
  const count = drivers.filter((driver) => getWeeklyTax(history, driver.id, weekStart).hstRegistered).length;
  return (
    <ListRow
      leading={<IconTile icon={Users} />}
      title={t('fleet.tax.registeredDrivers')}
      subtitle={
        drivers.length === 0
          ? t('fleet.segment.driver.emptyTitle')
          : t('fleet.tax.registeredCount', { count, total: drivers.length })
      }
      onPress={() => navigation.popTo('Tabs', { screen: 'Fleet', params: { segment: 'driver' } })}
    />
  );
}

export function TaxSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const weekStart = getWeekStart(useToday());
  const history = useTaxHistory();
  if (history === undefined) {
    return <SkeletonScreen title={t('fleet.tax.title')} />;
  }
  const currentRate = getTaxRate(history.taxRates, weekStart);
  return (
    <Screen
      header={<ScreenHeader title={t('fleet.tax.title')} />}
      footer={<Button label={t('fleet.tax.changeRate')} onPress={() => navigation.navigate('TaxRateForm')} />}
    >
      <ScrollContent>
        <StatusBanner />
        <HeroCard gap="xs">
          <HeroFigure
            size="display"
            label={t('fleet.tax.currentRate', { kind: t(`common.taxKind.${currentRate.taxKind}`) })}
            value={formatter.formatPercentage(currentRate.hstRate)}
          />
          <Text variant="secondary" color="onHeroSecondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {t('fleet.tax.currentRateNote')}
          </Text>
        </HeroCard>
        <ListCard>
          <OrganisationRow />
          <RegisteredDriversRow history={history} />
        </ListCard>
        <SectionHeader title={t('fleet.tax.rateHistory')} />
        <VersionHistory
          versions={history.taxRates}
          describeVersion={({ taxKind, hstRate }) => ({
            title: t('fleet.tax.rateSummary', {
              kind: t(`common.taxKind.${taxKind}`),
              rate: formatter.formatPercentage(hstRate),
            }),
          })}
        />
      </ScrollContent>
    </Screen>
  );
}
