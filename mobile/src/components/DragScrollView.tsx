import { createContext, type ReactNode, useContext, useState } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { createDragScroller, type DragScroller } from './dragScroller';

const DragScrollerContext = createContext(createDragScroller());

/** The scroller of the nearest `DragScrollView`. Outside one, it scrolls nothing. */
export function useDragScroller(): DragScroller {
  return useContext(DragScrollerContext);
}

/** A scroll view that follows a row of a `ReorderList` when it is dragged to an edge. */
export function DragScrollView(props: Omit<ScrollViewProps, 'onScroll'>): ReactNode {
  const [scroller] = useState(createDragScroller);
  return (
    <DragScrollerContext value={scroller}>
      <ScrollView
        {...props}
        ref={(view) => scroller.setScrollView(view)}
        onScroll={({ nativeEvent }) => scroller.setOffset(nativeEvent.contentOffset.y)}
        scrollEventThrottle={1}
      />
    </DragScrollerContext>
  );
}
