import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from './Button.tsx';
import { IconTile, type IconComponent } from './Icon.tsx';
import { Column } from './layout.tsx';
import { Text } from './Text.tsx';
import { useIsCompactLayout } from './theme.ts';
import { SPACING, type Tone } from './tokens.ts';

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message?: string;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  const isCompactLayout = useIsCompactLayout();
  return (
    <Column gap="xl" justify="center" style={[styles.container, !isCompactLayout && styles.inset]}>
      <Column gap="lg" align="center">
        <IconTile icon={icon} tone={tone} size={isCompactLayout ? 56 : 88} />
        <Column gap="sm">
          <Text variant="figure" align="center" role="heading">
            {title}
          </Text>
          {message !== undefined && (
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          )}
        </Column>
      </Column>
      {children && <Column gap="sm">{children}</Column>}
    </Column>
  );
}

/** For a search or filter that matches nothing. */
export function NoResults({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={SearchX} tone="neutral" title={t('common.noResults')} message={t('common.noResultsMessage')}>
      <Button variant="secondary" label={t('common.showAll')} onPress={onClear} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.xl },
  inset: { paddingHorizontal: SPACING.lg },
});
