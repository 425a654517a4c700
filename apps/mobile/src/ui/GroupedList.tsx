import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from './Card.tsx';
import { Column } from './layout.tsx';
import { useScreenInsets } from './Screen.tsx';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader.tsx';
import { createStyles } from './theme.ts';
import { RADIUS, SPACING } from './tokens.ts';
import { useRefreshControl, type RefreshHandler } from './use-refresh-control.tsx';

export interface ListGroup<Item> extends Partial<SectionHeaderProps> {
  key: string;
  items: Item[];
}

interface GroupedListProps<Item> {
  /** Each group is one card. A group without items is left out. */
  groups: ListGroup<Item>[];
  getItemKey: (item: Item) => string;
  /** Rows are recycled, so a row must not keep state of its own. */
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  onRefresh?: RefreshHandler;
  onEndReached?: () => void;
}

type Cell<Item> =
  | { kind: 'heading'; key: string; heading: SectionHeaderProps }
  | { kind: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function listCells<Item>(
  { key, items, title, detail, action }: ListGroup<Item>,
  getItemKey: (item: Item) => string,
): Cell<Item>[] {
  const cells = items.map((item, index): Cell<Item> => ({
    kind: 'item',
    key: `${key}:${getItemKey(item)}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return title === undefined || items.length === 0
    ? cells
    : [{ kind: 'heading', key, heading: { title, detail, action } }, ...cells];
}

/** A virtualized list of cards. */
export function GroupedList<Item>({
  groups,
  getItemKey,
  renderItem,
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
}: GroupedListProps<Item>): ReactNode {
  const styles = useStyles();
  const { contentBottom } = useScreenInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const cells = groups.flatMap((group) => listCells(group, getItemKey));

  function renderCell(cell: Cell<Item>): ReactElement {
    if (cell.kind === 'heading') {
      return (
        <View style={styles.heading}>
          <SectionHeader {...cell.heading} />
        </View>
      );
    }
    return (
      <View style={[styles.item, cell.isFirst && styles.firstItem, cell.isLast && styles.lastItem]}>
        {!cell.isFirst && <Divider isInset />}
        {renderItem(cell.item)}
      </View>
    );
  }

  return (
    <FlashList
      data={cells}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.kind}
      renderItem={({ item }) => renderCell(item)}
      ListHeaderComponent={
        // The empty view turns the column's gap into a bottom margin, which an empty header does not get.
        <Column gap="md" style={styles.margins}>
          {header}
          <View />
        </Column>
      }
      ListFooterComponent={
        // `empty` shares this column with `footer` for its gap, and can centre itself in the free height.
        <Column gap="md" style={[styles.margins, styles.fill, { paddingBottom: contentBottom }]}>
          {cells.length === 0 && empty}
          {footer}
        </Column>
      }
      ListFooterComponentStyle={styles.fill}
      contentContainerStyle={styles.fill}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      // A new first row must appear, not push the scroll position down.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flexGrow: 1 },
  margins: { paddingHorizontal: SPACING.lg },
  heading: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  item: { marginHorizontal: SPACING.lg, backgroundColor: colors.surface },
  firstItem: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastItem: { marginBottom: SPACING.md, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
