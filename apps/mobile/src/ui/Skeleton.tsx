import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { ListCard } from './Card.tsx';
import { Column, Row } from './layout.tsx';
import { createStyles } from './theme.ts';
import { RADIUS, SPACING } from './tokens.ts';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({ width, height = 14, borderRadius = RADIUS.badge }: SkeletonBlockProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius }]} />;
}

interface ListSkeletonProps {
  /** Adds a block in the shape of the screen's hero card. */
  heroHeight?: number;
  rowCount?: number;
}

export function ListSkeleton({ heroHeight, rowCount = 5 }: ListSkeletonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {heroHeight !== undefined && <SkeletonBlock height={heroHeight} borderRadius={RADIUS.hero} />}
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} align="flex-start" style={styles.row}>
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="50%" height={16} />
              <SkeletonBlock width="75%" />
            </Column>
            <SkeletonBlock width={64} height={16} />
          </Row>
        ))}
      </ListCard>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  block: { backgroundColor: colors.surfaceMuted },
  row: { padding: SPACING.lg },
}));
