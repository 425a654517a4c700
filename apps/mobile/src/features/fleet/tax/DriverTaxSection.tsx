import { getTaxRate, type DriverTaxSettingRecord } from '@fuel-fleet/domain/tax';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VersionHistory } from '../../../components/VersionHistory.tsx';
import { useToday } from '../../../data/queries/current-time.ts';
import { useAppNavigation } from '../../../routes/routes.ts';
import { TextButton } from '../../../ui/Button.tsx';
import { ListCard } from '../../../ui/Card.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { SectionHeader } from '../../../ui/SectionHeader.tsx';
import { ListSkeleton } from '../../../ui/Skeleton.tsx';
import { useTaxHistory } from './use-tax-history.ts';

function DriverTaxHistory({ driverId }: { driverId: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const history = useTaxHistory();
  if (history === undefined) {
    return <ListSkeleton rowCount={1} />;
  }
  const kind = t(`common.taxKind.${getTaxRate(history.taxRates, today).taxKind}`);
  const settings = history.driverTaxSettings.filter((setting) => setting.driverId === driverId);
  if (settings.length === 0) {
    return (
      <ListCard>
        <ListRow title={t('fleet.tax.notRegistered', { kind })} subtitle={t('fleet.tax.notRegisteredHint')} />
      </ListCard>
    );
  }

  function getTitle({ hstRegistered, isZeroRated }: DriverTaxSettingRecord): string {
    if (isZeroRated) {
      return t('fleet.tax.zeroRated');
    }
    return t(hstRegistered ? 'fleet.tax.registered' : 'fleet.tax.notRegistered', { kind });
  }

  return (
    <VersionHistory
      versions={settings}
      describeVersion={(setting) => ({ title: getTitle(setting), detail: setting.hstNumber })}
    />
  );
}

export function DriverTaxSection({ driverId }: { driverId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader
        title={t('fleet.tax.driverTitle')}
        action={
          <TextButton
            isCompact
            label={t('fleet.tax.change')}
            accessibilityLabel={t('fleet.tax.changeDriverSettings')}
            onPress={() => navigation.navigate('DriverTaxForm', { userId: driverId })}
          />
        }
      />
      <DriverTaxHistory driverId={driverId} />
    </>
  );
}
