import { type ReactNode, useEffect, useRef, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type GestureTouchEvent,
  type TouchData,
} from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { useSessionStore } from '../../../stores/session';
import { createGestureTracker, type GestureTargets, type Pointer } from './pointerGestures';
import { useBrowserEvents, useStylusTest } from './pointerInput';

interface GestureSurfaceProps {
  targets: GestureTargets;
  onStylusDown: () => void;
  children: ReactNode;
}

function toPointer({ id, x, y }: TouchData): Pointer {
  return { id, position: [x, y] };
}

/** Fills its parent and feeds every pointer on it to a gesture tracker. */
export function GestureSurface({
  targets,
  onStylusDown,
  children,
}: GestureSurfaceProps): ReactNode {
  const viewRef = useRef<View>(null);
  const [tracker] = useState(createGestureTracker);
  const isStylusEvent = useStylusTest();

  useBrowserEvents(viewRef, (from, to, scale) => {
    const framing = targets.startFraming();
    framing.move(from, to, scale);
    framing.commit();
  });

  // Saves a line in progress before the app is suspended, the session ends or the reader closes.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => tracker.cancelPointers());
    const unsubscribeFromSession = useSessionStore.subscribe(() => tracker.cancelPointers());
    return () => {
      subscription.remove();
      unsubscribeFromSession();
      tracker.cancelPointers();
    };
  }, [tracker]);

  // Gesture Handler replaces its callbacks some time after a render. Until then, a plain closure
  // would mark with the previous tool, or on the previous page.
  const handleTouchesDown = useLatestCallback((event: GestureTouchEvent) => {
    const isFirstContact = event.allTouches.length === event.changedTouches.length;
    if (isFirstContact) tracker.cancelPointers();
    const isStylus = isStylusEvent(event);
    if (isStylus) onStylusDown();
    for (const touch of event.changedTouches) {
      tracker.addPointer(toPointer(touch), isStylus, targets);
    }
  });

  // Only the raw touches are used: they have no touch slop, so a dot or a fingering is kept whole.
  const gesture = Gesture.Pan()
    .withTestId('score')
    .minDistance(0)
    .runOnJS(true)
    .onTouchesDown(handleTouchesDown)
    .onTouchesMove((event) => tracker.movePointers(event.changedTouches.map(toPointer)))
    .onTouchesUp((event) => {
      for (const touch of event.changedTouches) tracker.removePointer(toPointer(touch));
    })
    .onTouchesCancelled(() => tracker.cancelPointers());

  return (
    <View ref={viewRef} style={styles.surface}>
      {children}
      {/* An empty view on top, so that no hit test has to visit the strokes. */}
      <GestureDetector gesture={gesture}>
        <View style={StyleSheet.absoluteFill} collapsable={false} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, overflow: 'hidden' } });
