import { type ReactNode, useState } from 'react';
import { Animated, Platform, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useIsLargeText } from '../hooks/useLayout';
import { MIN_TARGET_SIZE, spacing } from '../theme/tokens';
import { defineStyles } from '../theme/useTheme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { sortByValue, type SortValue } from './tableSort';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PAGE_ROW_COUNT = 50;
const TITLE_COLUMN_WIDTH = 132;
const DEFAULT_COLUMN_WIDTH = 76;

export interface TableColumn<Item> {
  title: string;
  /** Defaults to `title`, which must then be unique. */
  key?: string;
  width?: number;
  /** For icons. Figures align to the right. */
  isCentered?: boolean;
  renderCell: (item: Item) => ReactNode;
  /** Makes the column sortable. */
  getSortValue?: (item: Item) => SortValue;
}

interface TableSort {
  key: string;
  isDescending: boolean;
}

interface DataTableProps<Item> {
  label: string;
  /** The first column names the row, and stays in view while the others scroll sideways. */
  columns: [TableColumn<Item>, ...TableColumn<Item>[]];
  items: Item[];
  getKey: (item: Item) => string;
  /** A second line for the first column. */
  getSubtitle?: (item: Item) => string;
  onPressItem?: (item: Item) => unknown;
}

function getColumnKey({ key, title }: { key?: string; title: string }): string {
  return key ?? title;
}

interface HeaderLabelProps<Item> {
  column: TableColumn<Item>;
  sort: TableSort | null;
  onSort: (sort: TableSort) => void;
}

function HeaderLabel<Item>({ column, sort, onSort }: HeaderLabelProps<Item>): ReactNode {
  const styles = useStyles();
  const key = getColumnKey(column);
  const isSorted = sort?.key === key;
  const title = (
    <Text variant="badge" color={isSorted ? 'accent' : 'secondary'}>
      {column.title}
    </Text>
  );
  if (!column.getSortValue) return title;
  const isDescending = isSorted && !sort.isDescending;
  return (
    <Touchable
      aria-label={`Sort by ${column.title}, ${isDescending ? 'descending' : 'ascending'}`}
      onPress={() => onSort({ key, isDescending })}
      style={styles.sortButton}
    >
      {title}
      {isSorted && (
        <Icon name={sort.isDescending ? 'arrow-down' : 'arrow-up'} size={12} color="accent" />
      )}
    </Touchable>
  );
}

export function DataTable<Item>({
  label,
  columns,
  items,
  getKey,
  getSubtitle,
  onPressItem,
}: DataTableProps<Item>): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const [sort, setSort] = useState<TableSort | null>(null);
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [titleColumn, ...valueColumns] = columns;
  const getSortValue = columns.find((column) => getColumnKey(column) === sort?.key)?.getSortValue;
  const sortedItems =
    sort && getSortValue ? sortByValue(items, getSortValue, sort.isDescending) : items;

  const isWeb = Platform.OS === 'web';
  // Phones have no sticky positioning, so there the cell follows the scroll offset on the UI thread.
  const stickyStyle = isWeb ? styles.sticky : { transform: [{ translateX: scrollX }] };
  // With large text, a sticky first column would cover most of a phone's screen.
  const titleCellStyle = [
    styles.titleCell,
    isLargeText ? { width: TITLE_COLUMN_WIDTH * fontScale } : stickyStyle,
  ];
  const getCellStyle = ({
    width = DEFAULT_COLUMN_WIDTH,
    isCentered,
  }: TableColumn<Item>): ViewStyle[] => [
    styles.cell,
    { width: width * fontScale, alignItems: isCentered ? 'center' : 'flex-end' },
  ];

  function renderTitle(item: Item): ReactNode {
    const subtitle = getSubtitle?.(item);
    const content = (
      <>
        <Text variant="label" color={onPressItem ? 'accent' : 'primary'}>
          {titleColumn.renderCell(item)}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </>
    );
    if (!onPressItem) return content;
    return (
      <Touchable onPress={() => onPressItem(item)} style={styles.titleButton}>
        {content}
      </Touchable>
    );
  }

  function renderValue(column: TableColumn<Item>, item: Item): ReactNode {
    const content = column.renderCell(item);
    return typeof content === 'object' ? (
      content
    ) : (
      <Text variant="detail" style={styles.figure}>
        {content}
      </Text>
    );
  }

  return (
    <Card style={styles.card}>
      {contentWidth > viewportWidth + 1 && (
        <Text variant="caption" color="secondary" style={styles.hint}>
          Scroll sideways for more columns
        </Text>
      )}
      <Animated.ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        contentContainerStyle={styles.fill}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
          useNativeDriver: !isWeb,
        })}
      >
        <View role="table" aria-label={label} style={styles.fill}>
          <View role="row" style={styles.row}>
            <Animated.View role="columnheader" style={titleCellStyle}>
              <HeaderLabel column={titleColumn} sort={sort} onSort={setSort} />
            </Animated.View>
            {valueColumns.map((column) => (
              <View key={getColumnKey(column)} role="columnheader" style={getCellStyle(column)}>
                <HeaderLabel column={column} sort={sort} onSort={setSort} />
              </View>
            ))}
          </View>
          {sortedItems.slice(0, rowCount).map((item) => (
            <View key={getKey(item)} role="row" style={[styles.row, styles.bodyRow]}>
              <Animated.View role="rowheader" style={titleCellStyle}>
                {renderTitle(item)}
              </Animated.View>
              {valueColumns.map((column) => (
                <View key={getColumnKey(column)} role="cell" style={getCellStyle(column)}>
                  {renderValue(column, item)}
                </View>
              ))}
            </View>
          ))}
        </View>
      </Animated.ScrollView>
      {items.length > rowCount && (
        <Button
          variant="link"
          label={`Show more (${items.length - rowCount})`}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  // Opaque, so that the first column covers the cells that scroll under it.
  card: { gap: 0, padding: 0, overflow: 'hidden', backgroundColor: colors.surface },
  hint: { paddingHorizontal: spacing.md, paddingVertical: 6, backgroundColor: colors.control },
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row', minHeight: MIN_TARGET_SIZE, paddingRight: spacing.md },
  bodyRow: { borderTopWidth: 1, borderColor: colors.divider },
  titleCell: {
    zIndex: 1,
    flexGrow: 2,
    width: TITLE_COLUMN_WIDTH,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
  },
  sticky: { position: 'sticky', left: 0 },
  titleButton: { alignSelf: 'stretch', minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  cell: { flexGrow: 1, justifyContent: 'center' },
  figure: { fontVariant: ['tabular-nums'], textAlign: 'right' },
  // The padding widens the target of a short title without moving its text.
  sortButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    marginHorizontal: -spacing.md,
  },
}));
