import type { PayrollQuery } from '@fuel-fleet/domain/payroll';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsReadOnly } from '../../data/queries/current-time.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { ActionTile } from '../../ui/ActionTile.tsx';
import { EqualColumns } from '../../ui/layout.tsx';

export type TileAction = ComponentProps<typeof ActionTile>;

export function PayrollActions({ query, weekAction }: { query: PayrollQuery; weekAction?: TileAction }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isReadOnly = useIsReadOnly();
  return (
    <EqualColumns>
      {!isReadOnly && (
        <ActionTile
          icon={Plus}
          label={t('payroll.adjustment.action')}
          onPress={() => navigation.navigate('NewAdjustment', query)}
        />
      )}
      <ActionTile
        icon={Share}
        label={t('payroll.export.title')}
        onPress={() => navigation.navigate('PayrollExport', query)}
      />
      {weekAction && !isReadOnly && <ActionTile {...weekAction} />}
    </EqualColumns>
  );
}
