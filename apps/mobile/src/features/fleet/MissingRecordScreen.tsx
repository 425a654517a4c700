import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';

export function MissingRecordScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent>
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('fleet.record.missingTitle')}
          message={t('fleet.record.missingMessage')}
        >
          <Button variant="secondary" label={t('common.close')} onPress={navigation.goBack} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
