import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { MIN_TARGET_SIZE, radii, spacing } from '../theme/tokens';
import { defineStyles } from '../theme/useTheme';
import { useDragScroller } from './DragScrollView';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

// Below a scroll view's own threshold, so that a drag on the handle never scrolls.
const DRAG_THRESHOLD = 4;

interface ReorderRowProps {
  label: string;
  index: number;
  rowCount: number;
  isDragged: boolean;
  shiftY: number;
  /** The total heights of the rows before and after this one. */
  heightAbove: number;
  heightBelow: number;
  isExpanded: boolean;
  onToggle: () => void;
  onMeasure: (height: number) => void;
  onDrag: (translationY: number) => void;
  onDrop: (translationY: number) => void;
  onMove: (toIndex: number) => Promise<void>;
  children: ReactNode;
}

function MoveButtons({ label, index, rowCount, onMove }: ReorderRowProps): ReactNode {
  const moves = [
    { icon: 'arrow-up', direction: 'up', toIndex: index - 1 },
    { icon: 'arrow-down', direction: 'down', toIndex: index + 1 },
  ] as const;
  return (
    <Row justify="flex-end" style={useStyles().buttons}>
      {moves.map(({ icon, direction, toIndex }) => (
        <RoundButton
          key={direction}
          icon={icon}
          label={`Move ${label} ${direction}`}
          surface="card"
          isDisabled={toIndex < 0 || toIndex >= rowCount}
          onPress={() => onMove(toIndex)}
        />
      ))}
    </Row>
  );
}

/** One row of a `ReorderList`. */
export function ReorderRow(props: ReorderRowProps): ReactNode {
  const { label, index, rowCount, isDragged, shiftY, isExpanded, onDrag } = props;
  const onDrop = useLatestCallback(props.onDrop);
  const styles = useStyles();
  const translationY = useSharedValue(0);
  // A browser follows the release of a dragged handle with a click, which must not count as a tap.
  const hasDragged = useSharedValue(false);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translationY.get() }] }));

  const scroller = useDragScroller();

  useEffect(() => {
    // A row that another manager removes during the drag gets no end event.
    if (isDragged) return () => void scroller.endDrag();
  }, [isDragged, scroller]);

  function moveRow(distance: number): void {
    translationY.set(distance);
    onDrag(distance);
  }

  const pan = Gesture.Pan()
    .withTestId(`reorder:${label}`)
    .runOnJS(true)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate((event) => {
      hasDragged.set(true);
      scroller.updateDrag({
        absoluteY: event.absoluteY,
        translationY: event.translationY,
        minTranslationY: -props.heightAbove,
        maxTranslationY: props.heightBelow,
        onMove: moveRow,
      });
    })
    .onEnd((event, isCompleted) => {
      const scrollDistance = scroller.endDrag();
      translationY.set(0);
      onDrop(isCompleted ? event.translationY + scrollDistance : 0);
      setTimeout(() => hasDragged.set(false));
    });

  return (
    <View
      role="listitem"
      onLayout={({ nativeEvent }) => props.onMeasure(nativeEvent.layout.height)}
      style={[
        index > 0 && styles.divided,
        isDragged && styles.raised,
        { transform: [{ translateY: shiftY }] },
      ]}
    >
      <Animated.View style={[styles.content, isDragged && styles.dragged, dragStyle]}>
        <Row gap="none">
          <Column gap="none" fills>
            {props.children}
          </Column>
          {rowCount > 1 && (
            <GestureDetector gesture={pan}>
              <View collapsable={false} style={styles.handleSlot}>
                <Touchable
                  aria-label={`Reorder ${label}`}
                  aria-expanded={isExpanded}
                  onPress={() => hasDragged.get() || props.onToggle()}
                  style={styles.handle}
                >
                  <Icon name="reorder-two" size={22} color={isExpanded ? 'accent' : 'secondary'} />
                </Touchable>
              </View>
            </GestureDetector>
          )}
        </Row>
        {isExpanded && <MoveButtons {...props} />}
      </Animated.View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  raised: { zIndex: 1, borderTopColor: 'transparent' },
  content: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  dragged: { backgroundColor: colors.surface, boxShadow: '0 6px 18px rgba(15, 23, 42, 0.25)' },
  handleSlot: { marginRight: -spacing.sm },
  handle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  buttons: { paddingBottom: spacing.sm },
}));
