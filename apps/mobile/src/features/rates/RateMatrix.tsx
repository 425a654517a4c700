import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';
import { Row } from '../../ui/layout.tsx';
import { useScreenInsets } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens.ts';
import { useRefreshControl, type RefreshHandler } from '../../ui/use-refresh-control.tsx';
import { RateCell } from './RateCell.tsx';
import { STATION_COLUMN_WIDTH, TERMINAL_COLUMN_WIDTH, useMatrixScale } from './use-matrix-scale.ts';
import type { Matrix, MatrixCell, MatrixRow } from './use-rate-matrix.ts';

interface RateMatrixProps extends Matrix {
  /** Each change scrolls back to the first row. */
  filterKey: string;
  /** Scrolls vertically with the rows, above the first one. */
  banner: ReactNode;
  onPressCell: (cell: MatrixCell) => void;
  onRefresh: RefreshHandler;
}

/**
 * One virtualized list inside one horizontal scroll view. The station column stays in place because the native driver
 * translates it by the scroll offset, so scrolling sideways renders nothing.
 */
export function RateMatrix({ terminals, rows, filterKey, banner, onPressCell, onRefresh }: RateMatrixProps): ReactNode {
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const scale = useMatrixScale();
  const { contentBottom } = useScreenInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<MatrixRow>>(null);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const onScroll = useMemo(
    () => Animated.event([{ nativeEvent: { contentOffset: { x: scrollOffset } } }], { useNativeDriver: true }),
    [scrollOffset],
  );
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filterKey]);

  const stationWidth = STATION_COLUMN_WIDTH * scale;
  const terminalsWidth = terminals.length * TERMINAL_COLUMN_WIDTH * scale;
  const contentWidth = Math.max(stationWidth + terminalsWidth + SPACING.md, windowWidth - SPACING.lg);
  const transform = [{ translateX: scrollOffset }];
  const stationColumnStyle = [styles.stationColumn, { width: stationWidth, transform }];
  const bannerStyle = [styles.banner, { width: windowWidth - SPACING.lg, transform }];

  function renderRow({ station, cells }: MatrixRow): ReactElement {
    return (
      <Row gap="none" align="stretch">
        <Animated.View accessible style={stationColumnStyle}>
          <Text variant="secondary" weight="semibold" maxFontSizeMultiplier={scale}>
            {station.name}
          </Text>
          <Text variant="badge" weight="regular" color="textSecondary" maxFontSizeMultiplier={scale}>
            {station.city}
          </Text>
        </Animated.View>
        <Row gap="xs" align="stretch" isFlexible style={styles.cells}>
          {cells.map((cell) => (
            <RateCell key={cell.terminal.id} cell={cell} maxFontScale={scale} onPress={onPressCell} />
          ))}
        </Row>
      </Row>
    );
  }

  return (
    <View style={styles.card}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        overScrollMode="never"
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
        scrollEventThrottle={1}
      >
        <View style={{ width: contentWidth }}>
          <Row gap="none" align="stretch" style={styles.header}>
            <Animated.View style={stationColumnStyle} />
            <Row gap="xs" isFlexible style={styles.cells}>
              {terminals.map((terminal) => (
                <Text
                  key={terminal.id}
                  variant="secondary"
                  weight="semibold"
                  color="textSecondary"
                  align="center"
                  isFlexible
                  numberOfLines={3}
                  maxFontSizeMultiplier={scale}
                >
                  {terminal.name}
                </Text>
              ))}
            </Row>
          </Row>
          <FlashList
            ref={listRef}
            data={rows}
            keyExtractor={(row) => row.station.id}
            renderItem={({ item }) => renderRow(item)}
            ListHeaderComponent={<Animated.View style={bannerStyle}>{banner}</Animated.View>}
            contentContainerStyle={{ paddingBottom: contentBottom }}
            refreshControl={refreshControl}
            maintainVisibleContentPosition={{ disabled: true }}
            showsVerticalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
          />
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flex: 1,
    marginLeft: SPACING.lg,
    borderTopLeftRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  header: { minHeight: TOUCH_TARGET_SIZE },
  banner: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
  stationColumn: {
    zIndex: 1,
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.surface,
  },
  cells: { paddingRight: SPACING.lg, paddingVertical: SPACING.xxs },
}));
