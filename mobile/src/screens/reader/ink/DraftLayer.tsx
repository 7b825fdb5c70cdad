import { getInkSize } from '@ripieno/core/ink/geometry';
import { getInkShape } from '@ripieno/core/ink/shapes';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { useDraftStore } from './draftStore';
import { InkShapeView } from './InkShapeView';

function DraftShape({ isDimmed }: { isDimmed: boolean }): ReactNode {
  const draft = useDraftStore((state) => state.draft);
  if (!draft) return null;
  const { stroke, pageRect } = draft;
  const inkSize = getInkSize(pageRect);
  const scale = pageRect.width / inkSize.width;
  return (
    <G transform={`translate(${pageRect.x} ${pageRect.y}) scale(${scale})`}>
      <InkShapeView shape={getInkShape(stroke, inkSize)} isDimmed={isDimmed} />
    </G>
  );
}

/** The mark in progress. It has the size of the screen, so no zoomed page is redrawn under it. */
export const DraftLayer = memo(function DraftLayer({ isDimmed }: { isDimmed: boolean }): ReactNode {
  return (
    <View style={styles.layer} aria-hidden>
      <Svg width="100%" height="100%">
        <DraftShape isDimmed={isDimmed} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  // A 3D transform gives the view its own compositor layer in a browser.
  layer: { ...StyleSheet.absoluteFill, transform: [{ perspective: 1000 }] },
});
