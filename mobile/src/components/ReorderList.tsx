import { sumBy } from '@ripieno/core/rules/numbers';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../api/errors';
import { showErrorToast } from './overlays/toast';
import { ReorderRow } from './ReorderRow';

interface ReorderListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Names an item in its controls: "Reorder <label>", "Move <label> up". */
  getLabel: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** While a returned promise is pending the new order is shown; a rejection restores the old one. */
  onReorder: (items: Item[]) => unknown;
}

interface Drag {
  fromIndex: number;
  toIndex: number;
}

/** A dragged row takes a neighbour's index once it has moved over half of that neighbour. */
function findDropIndex(heights: number[], fromIndex: number, translationY: number): number {
  const direction = translationY < 0 ? -1 : 1;
  const neighbours =
    direction < 0 ? heights.slice(0, fromIndex).reverse() : heights.slice(fromIndex + 1);
  let distance = Math.abs(translationY);
  let index = fromIndex;
  for (const height of neighbours) {
    if (distance <= height / 2) break;
    distance -= height;
    index += direction;
  }
  return index;
}

/** How far the row at `index` shifts to make room for the dragged row. */
function getShiftY(heights: number[], index: number, { fromIndex, toIndex }: Drag): number {
  const draggedHeight = heights[fromIndex] ?? 0;
  if (index > fromIndex && index <= toIndex) return -draggedHeight;
  return index < fromIndex && index >= toIndex ? draggedHeight : 0;
}

/** Rows of any height, ordered by dragging a handle. A tap on the handle shows buttons instead. */
export function ReorderList<Item>({
  items: savedItems,
  getKey,
  getLabel,
  renderItem,
  onReorder,
}: ReorderListProps<Item>): ReactNode {
  const [pendingItems, setPendingItems] = useState<Item[] | null>(null);
  const [heightsByKey, setHeightsByKey] = useState<Record<string, number>>({});
  const [drag, setDrag] = useState<Drag | null>(null);
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  const items = pendingItems ?? savedItems;
  const getHeight = (item: Item): number => heightsByKey[getKey(item)] ?? 0;
  const heights = items.map(getHeight);

  async function moveItem(fromIndex: number, toIndex: number): Promise<void> {
    setDrag(null);
    if (fromIndex === toIndex) return;
    const reorderedItems = [...items];
    reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
    setPendingItems(reorderedItems);
    try {
      await onReorder(reorderedItems);
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
    // A later move may still be pending.
    setPendingItems((current) => (current === reorderedItems ? null : current));
  }

  function updateDrag(fromIndex: number, translationY: number): void {
    const toIndex = findDropIndex(heights, fromIndex, translationY);
    setDrag((current) => (current?.toIndex === toIndex ? current : { fromIndex, toIndex }));
  }

  return (
    <View role="list">
      {items.map((item, index) => {
        const key = getKey(item);
        return (
          <ReorderRow
            key={key}
            label={getLabel(item)}
            index={index}
            rowCount={items.length}
            isDragged={drag?.fromIndex === index}
            shiftY={drag ? getShiftY(heights, index, drag) : 0}
            heightAbove={sumBy(items.slice(0, index), getHeight)}
            heightBelow={sumBy(items.slice(index + 1), getHeight)}
            isExpanded={expandedKey === key}
            onToggle={() => setExpandedKey(expandedKey === key ? null : key)}
            onMeasure={(height) => setHeightsByKey((current) => ({ ...current, [key]: height }))}
            onDrag={(translationY) => updateDrag(index, translationY)}
            onDrop={(translationY) =>
              void moveItem(index, findDropIndex(heights, index, translationY))
            }
            onMove={(toIndex) => moveItem(index, toIndex)}
          >
            {renderItem(item, index)}
          </ReorderRow>
        );
      })}
    </View>
  );
}
