import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../ui/Text.tsx';

/** Ends a preview that lists only part of what will change. */
export function TruncationNote({ listedCount, totalCount }: { listedCount: number; totalCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    listedCount < totalCount && (
      <Text variant="secondary" color="textSecondary" align="center">
        {t('imports.truncated', { listedCount, totalCount })}
      </Text>
    )
  );
}
