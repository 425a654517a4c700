import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';

export function NoApprovedLoads(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState icon={ChartColumn} title={t('insights.emptyTitle')} message={t('insights.emptyMessage')}>
      <Button variant="secondary" label={t('insights.approveLoads')} onPress={() => navigation.navigate('Approvals')} />
    </EmptyState>
  );
}
