import type { UseQueryResult } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState.tsx';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { getErrorCode, hasStatusCode } from '../../data/api/api-error.ts';
import { getErrorMessage } from '../../i18n/error-messages.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';

/** Fills a step while the server reads the file, or says why it could not. */
export function PendingImport({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { error } = query;

  function renderState(): ReactNode {
    if (query.isFetching || error === null) {
      return <ListSkeleton heroHeight={130} />;
    }
    if (hasStatusCode(error, 413) || hasStatusCode(error, 422)) {
      return (
        <EmptyState
          icon={FileX}
          tone="danger"
          title={t('imports.mapping.refusedTitle')}
          message={getErrorMessage(t, error)}
        >
          <Button variant="secondary" label={t('imports.mapping.chooseAnother')} onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    return <ErrorState error={error} onRetry={() => void query.refetch()} />;
  }

  return (
    <ScrollContent>
      {getErrorCode(error) !== 'NETWORK_UNAVAILABLE' && <StatusBanner offlineMessage={t('imports.offline')} />}
      {renderState()}
    </ScrollContent>
  );
}
