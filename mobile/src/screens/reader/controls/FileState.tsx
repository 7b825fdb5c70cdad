import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResourceView } from '../../../components/states/ResourceView';
import { spacing } from '../../../theme/tokens';
import { getClipRect, type PositionedPage } from '../viewport/positionedPages';

/** Replaces a page whose file is still loading, or could not be loaded. */
export function FileState({ shownPages }: { shownPages: PositionedPage[] }): ReactNode {
  return shownPages
    .filter(({ page }) => !page.part.file.data)
    .map(({ page, rect, visibility }) => {
      const { x, y, width, height } = getClipRect(rect, visibility);
      return (
        <View key={page.partScoreId} style={[styles.frame, { left: x, top: y, width, height }]}>
          <ResourceView resource={page.part.file}>{() => null}</ResourceView>
        </View>
      );
    });
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    justifyContent: 'center',
    padding: spacing.lg,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});
