import { getBoxSize } from '@ripieno/core/music/stage/geometry';
import type { ReactNode, Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { radii } from '../../../theme/tokens';
import { DragLayer } from './DragLayer';
import { StageDrawing } from './StageDrawing';
import { type CanvasHandlers, useCanvasGesture } from './useCanvasGesture';
import type { StageCanvasState } from './useStageCanvas';

/** Android draws an SVG into one bitmap, so its longer side is capped, in physical pixels. */
const MAX_BITMAP_LENGTH = 3000;

interface StageCanvasProps extends CanvasHandlers {
  canvas: StageCanvasState;
  dimmedIds?: string[];
  ref?: Ref<View>;
}

/** A plan that fills its parent, with pinch, pan, tap and, given `onDrop`, dragging. */
export function StageCanvas({ canvas, dimmedIds, ref, ...handlers }: StageCanvasProps): ReactNode {
  const { scene, viewport } = canvas;
  const { fitScale, committedZoom, transform, handleLayout } = viewport;
  const { gesture, draggedIds, dragOffset } = useCanvasGesture(canvas, handlers);
  const viewportStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  // The drawing is laid out at the committed zoom, to stay sharp, and scaled back to its fitted
  // size. `viewportStyle` then never changes in step with a render, which would flicker on a phone.
  const { width, depth } = getBoxSize(scene.bounds);
  const maxScale = MAX_BITMAP_LENGTH / PixelRatio.get() / Math.max(width, depth);
  const scale = Math.min(fitScale * committedZoom, maxScale);
  const drawingStyle = {
    width: width * scale,
    height: depth * scale,
    transform: [{ scale: fitScale / scale }],
  };

  return (
    <View ref={ref} collapsable={false} style={styles.canvas}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Stage plan"
          onLayout={handleLayout}
          style={styles.canvas}
        >
          {scale > 0 && (
            <Animated.View style={[StyleSheet.absoluteFill, styles.viewport, viewportStyle]}>
              <View style={drawingStyle}>
                <StageDrawing
                  scene={scene}
                  scale={scale}
                  dimmedIds={dimmedIds}
                  hasGrid={handlers.snapsToGrid}
                  selectedIds={handlers.selectedIds}
                  draggedIds={draggedIds}
                />
                {draggedIds && (
                  <DragLayer
                    scene={scene}
                    markerIds={draggedIds}
                    offset={dragOffset}
                    scale={scale}
                  />
                )}
              </View>
            </Animated.View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', borderRadius: radii.control },
  viewport: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
