import type { RateType } from '@fuel-fleet/domain/customer-prices';
import FileUp from 'lucide-react-native/icons/file-up';
import Percent from 'lucide-react-native/icons/percent';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/routes.ts';
import { TextButton } from '../../ui/Button.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Row } from '../../ui/layout.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { useIsNarrowLayout } from '../../ui/theme.ts';

export function RatesHeader({ type, hasRoutes }: { type: RateType; hasRoutes: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const kind = type === 'rate' ? 'rates' : 'customer-prices';
  const importButton = { label: t('fleet.rates.import'), onPress: () => navigation.navigate('Import', { kind }) };
  return (
    <ScreenHeader
      title={t('fleet.rates.title')}
      action={
        <Row gap="xs">
          {hasRoutes && (
            <IconButton
              icon={Percent}
              label={t('fleet.rates.bulkChange')}
              onPress={() => navigation.navigate('BulkRateChange', { type })}
            />
          )}
          {isNarrowLayout ? <IconButton icon={FileUp} {...importButton} /> : <TextButton {...importButton} />}
        </Row>
      }
    />
  );
}
