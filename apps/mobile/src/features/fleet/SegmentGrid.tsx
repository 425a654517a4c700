import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Text } from '../../ui/Text.tsx';
import { createStyles, useIsCompactLayout } from '../../ui/theme.ts';
import { PRIMARY_ACTION_HEIGHT, RADIUS, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { SEGMENTS, type Segment } from './segments.ts';

const MAX_FONT_SCALE = 1.5;

interface SegmentGridProps {
  selectedSegment: Segment;
  getCount: (segment: Segment) => number;
  onSelect: (segment: Segment) => void;
}

/** Shows all eight segments at once, so that during a search their counts tell where the matches are. */
export function SegmentGrid({ selectedSegment, getCount, onSelect }: SegmentGridProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();

  function renderSegment(segment: Segment): ReactNode {
    const title = t(`fleet.segment.${segment}.title`);
    const count = getCount(segment);
    const isSelected = segment === selectedSegment;
    return (
      <Touchable
        key={segment}
        aria-label={t('fleet.segmentWithCount', { title, count })}
        aria-selected={isSelected}
        onPress={() => onSelect(segment)}
        style={[styles.segment, isCompactLayout && styles.wideSegment, isSelected && styles.selected]}
      >
        <Text
          variant="section"
          weight="bold"
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatter.formatNumber(count)}
        </Text>
        <Text
          variant="badge"
          weight="medium"
          color={isSelected ? 'onPrimary' : 'textSecondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
      </Touchable>
    );
  }

  return <View style={styles.grid}>{SEGMENTS.map(renderSegment)}</View>;
}

const useStyles = createStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  segment: {
    width: '25%',
    minHeight: PRIMARY_ACTION_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card - SPACING.xs,
  },
  title: { letterSpacing: -0.3 },
  wideSegment: { width: '50%' },
  selected: { backgroundColor: colors.primary },
}));
