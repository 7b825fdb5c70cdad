import type { Size } from '@ripieno/core/ink/geometry';
import { formatCount } from '@ripieno/core/rules/text';
import { memo, type ReactNode, useCallback, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { PdfPage } from '../../../components/pdf/PdfPage';
import { Text } from '../../../components/Text';
import { usePageStrokes } from '../../../services/ink';
import { PAGE_COLORS } from '../../../theme/inkColors';
import { spacing } from '../../../theme/tokens';
import { defineStyles } from '../../../theme/useTheme';
import { InkLayer } from '../ink/InkLayer';
import type { ReaderPage } from '../readerPages';
import type { Rect } from './pageLayout';
import { getClipRect, isInView, type Visibility } from './positionedPages';

/** The largest texture that every phone's GPU, and Safari's canvas, supports. */
const MAX_RASTER_PIXELS = 4096;
/** Pages out of view are drawn for no more than this zoom, to bound their memory. */
const MAX_NEIGHBOUR_ZOOM = 1.5;

interface PageViewProps extends Rect {
  page: ReaderPage;
  visibility: Visibility;
  zoom: number;
  isDimmed: boolean;
}

function getRasterScale({ width, height }: Size, zoom: number): number {
  return Math.min(zoom, MAX_RASTER_PIXELS / PixelRatio.get() / Math.max(width, height));
}

/**
 * A page and its ink. They are laid out enlarged and scaled back down, which cancels the zoom of
 * the viewport, so both are drawn at the resolution of the screen.
 */
export const PageView = memo(function PageView({
  page,
  visibility,
  zoom,
  isDimmed,
  ...rect
}: PageViewProps): ReactNode {
  const styles = useStyles();
  const strokes = usePageStrokes(page);
  const [hasFailed, setFailed] = useState(false);
  const handleError = useCallback(() => setFailed(true), []);
  const uri = page.part.file.data?.uri;
  if (!uri) return null;

  const isShown = isInView(visibility);
  const scale = getRasterScale(rect, isShown ? zoom : Math.min(zoom, MAX_NEIGHBOUR_ZOOM));
  const size = { width: rect.width * scale, height: rect.height * scale };
  const clip = getClipRect(rect, visibility);
  return (
    <View
      role="img"
      accessible
      aria-label={`Page ${page.page}, ${formatCount(strokes.length, 'mark')}`}
      aria-hidden={!isShown}
      style={[
        styles.clip,
        { left: clip.x, top: clip.y, width: clip.width, height: clip.height },
        styles[visibility],
      ]}
    >
      <View
        // Flattening this view at scale 1 would detach the PDF view on every zoom.
        collapsable={false}
        style={[styles.content, size, { top: rect.y - clip.y, transform: [{ scale: 1 / scale }] }]}
      >
        <View style={[styles.paper, isDimmed && styles.dimmedPaper]} collapsable={false}>
          <PdfPage uri={uri} page={page.page} {...size} onError={handleError} />
          {isDimmed && Platform.OS === 'ios' && <View style={styles.inverter} />}
        </View>
        <InkLayer strokes={strokes} pageSize={page.size} isDimmed={isDimmed} />
      </View>
      {visibility === 'bottomHalf' && <View style={styles.halfTurnRule} />}
      {hasFailed && (
        <Text isCentered style={styles.failure}>
          This page couldn’t be drawn. Close the part and open it again.
        </Text>
      )}
    </View>
  );
});

const useStyles = defineStyles(({ colors, tones, cardShadow }) => ({
  clip: { position: 'absolute', overflow: 'hidden' },
  whole: { boxShadow: cardShadow },
  topHalf: {},
  bottomHalf: {},
  // Under the current page. A fully transparent view would be drawn only when it appears.
  ahead: { opacity: 0.02 },
  behind: { opacity: 0 },
  content: { position: 'absolute', left: 0, transformOrigin: 'top left' },
  paper: { backgroundColor: PAGE_COLORS.paper },
  // iOS has no invert filter, and Android has blend modes only from version 10.
  dimmedPaper: { opacity: 0.78, ...(Platform.OS !== 'ios' && { filter: 'invert(1)' }) },
  inverter: {
    ...StyleSheet.absoluteFill,
    backgroundColor: PAGE_COLORS.paper,
    mixBlendMode: 'difference',
  },
  halfTurnRule: { height: 2, backgroundColor: tones.accent.solid },
  failure: { padding: spacing.xl, backgroundColor: colors.surface },
}));
