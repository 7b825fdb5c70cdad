import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { DraftLayer } from '../ink/DraftLayer';
import { updateReaderSettings, useReaderSettings } from '../settings';
import { GestureSurface } from './GestureSurface';
import { PageView } from './PageView';
import type { GestureTargets } from './pointerGestures';
import type { Paging } from './usePaging';

/** The pages and their ink under one transform, and the surface that takes the pointers. */
export function ScoreViewport({
  paging,
  targets,
}: {
  paging: Paging;
  targets: GestureTargets;
}): ReactNode {
  const { isDimmed, isStylusOnly } = useReaderSettings();
  const { animatedFraming, committedZoom } = paging.framing;
  const framingStyle = useAnimatedStyle(() => {
    const { zoom, x, y } = animatedFraming.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  function handleStylusDown(): void {
    if (isStylusOnly === null) updateReaderSettings({ isStylusOnly: true });
  }

  // Later pages lie underneath. The order never changes, because Android reloads a moved PDF view.
  const stackedPages = [...paging.positionedPages].reverse();
  return (
    <GestureSurface targets={targets} onStylusDown={handleStylusDown}>
      <Animated.View style={[styles.pages, framingStyle]}>
        {stackedPages.map(({ page, rect, visibility }) => (
          <PageView
            key={`${page.part.file.data?.fileRef ?? page.partScoreId}/${page.page}`}
            page={page}
            visibility={visibility}
            zoom={committedZoom}
            isDimmed={isDimmed}
            {...rect}
          />
        ))}
      </Animated.View>
      <DraftLayer isDimmed={isDimmed} />
    </GestureSurface>
  );
}

const styles = StyleSheet.create({
  pages: { ...StyleSheet.absoluteFill, transformOrigin: 'top left' },
});
