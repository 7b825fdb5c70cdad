import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '../../../components/Badge';
import { Touchable } from '../../../components/Touchable';
import { MIN_TARGET_SIZE, spacing } from '../../../theme/tokens';
import type { ReaderPage } from '../readerPages';

/** The only control in full-screen mode. Pressing it shows the others. */
export function PageIndicator({
  page,
  onPress,
}: {
  page: ReaderPage;
  onPress: () => void;
}): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { pageCount } = page.part.file.data ?? page.part.score;
  return (
    <Touchable aria-label="Show controls" onPress={onPress} style={[styles.target, { bottom }]}>
      <Badge icon="ellipsis-horizontal" label={`${page.page} / ${pageCount}`} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    // In the middle, clear of the corners where a player taps to turn.
    alignSelf: 'center',
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'flex-end',
    padding: spacing.sm,
  },
});
