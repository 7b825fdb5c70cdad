import type { Point } from '@ripieno/core/music/stage/geometry';
import { createContext, type ReactNode, type RefObject, useContext, useRef, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { Icon, type IconName } from '../../components/Icon';
import { radii } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';

const PREVIEW_SIZE = 36;
// Below a scroll view's own threshold, so that a drag never scrolls the panel.
const DRAG_THRESHOLD = 5;

interface DragArea {
  startDrag: (icon: IconName) => void;
  moveDrag: (windowPoint: Point) => void;
  /** Calls `onDrop` with the stage point, if `windowPoint` is over the canvas. */
  endDrag: (windowPoint: Point | null, onDrop: (stagePoint: Point) => void) => void;
}

const DragAreaContext = createContext<DragArea | null>(null);

interface StageDragAreaProps {
  canvasRef: RefObject<View | null>;
  toStagePoint: (canvasPoint: Point) => Point;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Holds the canvas and the `DragSource`s that can be dragged onto it, and draws their preview. */
export function StageDragArea({
  canvasRef,
  toStagePoint,
  style,
  children,
}: StageDragAreaProps): ReactNode {
  const styles = useStyles();
  const areaRef = useRef<View>(null);
  const [icon, setIcon] = useState<IconName | null>(null);
  const [areaOrigin, setAreaOrigin] = useState<Point | null>(null);
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const pointerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: pointer.get().x }, { translateY: pointer.get().y }],
  }));

  const dragArea: DragArea = {
    startDrag(draggedIcon) {
      areaRef.current?.measureInWindow((x, y) => setAreaOrigin({ x, y }));
      setIcon(draggedIcon);
    },
    moveDrag: (windowPoint) => pointer.set(windowPoint),
    endDrag(windowPoint, onDrop) {
      setIcon(null);
      if (!windowPoint) return;
      canvasRef.current?.measureInWindow((left, top, width, height) => {
        const [x, y] = [windowPoint.x - left, windowPoint.y - top];
        if (x >= 0 && x <= width && y >= 0 && y <= height) onDrop(toStagePoint({ x, y }));
      });
    },
  };

  return (
    <View ref={areaRef} collapsable={false} style={style}>
      <DragAreaContext value={dragArea}>{children}</DragAreaContext>
      {icon && areaOrigin && (
        <Animated.View
          style={[styles.preview, { left: -areaOrigin.x, top: -areaOrigin.y }, pointerStyle]}
        >
          <Icon name={icon} color="onSolid" />
        </Animated.View>
      )}
    </View>
  );
}

interface DragSourceProps {
  icon: IconName;
  /** Gets the stage point of a drop, and no point for a tap. */
  onPlace: (stagePoint?: Point) => void;
  /** Leaves sideways movement to a horizontal scroll view. */
  isVerticalOnly?: boolean;
  children: (onPress: () => void) => ReactNode;
}

export function DragSource({
  icon,
  onPlace,
  isVerticalOnly,
  children,
}: DragSourceProps): ReactNode {
  const dragArea = useContext(DragAreaContext);
  // A browser follows the release of a drag with a click, which must not count as a tap.
  const [isDragging, setDragging] = useState(false);
  const handleDrop = useLatestCallback(onPlace);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onStart(({ absoluteX, absoluteY }) => {
      setDragging(true);
      dragArea?.moveDrag({ x: absoluteX, y: absoluteY });
      dragArea?.startDrag(icon);
    })
    .onUpdate(({ absoluteX, absoluteY }) => dragArea?.moveDrag({ x: absoluteX, y: absoluteY }))
    .onEnd(({ absoluteX, absoluteY }, isCompleted) => {
      dragArea?.endDrag(isCompleted ? { x: absoluteX, y: absoluteY } : null, handleDrop);
      setTimeout(() => setDragging(false));
    });

  return (
    <GestureDetector
      gesture={
        isVerticalOnly
          ? pan.activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
          : pan.minDistance(DRAG_THRESHOLD)
      }
      touchAction={isVerticalOnly ? 'pan-x' : 'none'}
    >
      <View collapsable={false}>{children(() => isDragging || onPlace())}</View>
    </GestureDetector>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  preview: {
    position: 'absolute',
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    margin: -PREVIEW_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tones.accent.solid,
    opacity: 0.85,
    pointerEvents: 'none',
  },
}));
