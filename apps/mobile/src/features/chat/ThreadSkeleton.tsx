import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/layout.tsx';
import { SkeletonBlock } from '../../ui/Skeleton.tsx';
import { RADIUS, SPACING } from '../../ui/tokens.ts';

export function ThreadSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column
      gap="md"
      justify="flex-end"
      isFlexible
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.thread}
    >
      <SkeletonBlock width="70%" height={64} borderRadius={RADIUS.hero} />
      <Column align="flex-end">
        <SkeletonBlock width="55%" height={42} borderRadius={RADIUS.hero} />
      </Column>
      <SkeletonBlock width="45%" height={42} borderRadius={RADIUS.hero} />
    </Column>
  );
}

const styles = StyleSheet.create({
  thread: { padding: SPACING.lg },
});
