import type { Stroke } from '@ripieno/core/contracts/annotations';
import { getInkSize, type Size } from '@ripieno/core/ink/geometry';
import { getInkShape } from '@ripieno/core/ink/shapes';
import { splitIntoChunks } from '@ripieno/core/rules/collections';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { shallow } from 'zustand/shallow';
import { useDraftStore } from './draftStore';
import { InkShapeView } from './InkShapeView';
import { mergeShapes } from './mergeShapes';

const STROKES_PER_BATCH = 50;

interface InkProps {
  strokes: Stroke[];
  pageSize: Size;
  isDimmed: boolean;
}

/** A new stroke renders only the last batch, however many the page has. */
const InkBatch = memo(
  function InkBatch({ strokes, pageSize, isDimmed }: InkProps): ReactNode {
    const inkSize = getInkSize(pageSize);
    return mergeShapes(strokes.map((stroke) => getInkShape(stroke, inkSize))).map(
      (shape, index) => <InkShapeView key={index} shape={shape} isDimmed={isDimmed} />,
    );
  },
  (previous, next) =>
    previous.pageSize === next.pageSize &&
    previous.isDimmed === next.isDimmed &&
    shallow(previous.strokes, next.strokes),
);

/** A page's finished marks. It fills its parent, which must have the page's proportions. */
export const InkLayer = memo(function InkLayer({ strokes, ...props }: InkProps): ReactNode {
  const erasedStrokes = useDraftStore((state) => state.erasedStrokes);
  // On Android even an empty Svg holds a bitmap of its full size.
  if (strokes.length === 0) return null;

  const { width, height } = getInkSize(props.pageSize);
  const batches = splitIntoChunks(strokes, STROKES_PER_BATCH).map((batch) =>
    batch.filter((stroke) => !erasedStrokes.has(stroke)),
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {batches.map((batch, index) => (
          <InkBatch key={index} strokes={batch} {...props} />
        ))}
      </Svg>
    </View>
  );
});
