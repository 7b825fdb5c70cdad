import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from '../../../components/Backdrop';
import { TitleBar } from '../../../components/frames/TitleBar';
import { useGutter } from '../../../hooks/useLayout';
import { spacing } from '../../../theme/tokens';
import { isShowingEarlierFile, type OpenPart, type ReaderPage } from '../readerPages';
import { useScreenSize } from '../useScreenSize';
import { SaveStatus } from './SaveStatus';

/** A longer part name goes last, so that the page number is never truncated. */
const LONG_NAME_LENGTH = 12;

interface ReaderHeaderProps {
  part: OpenPart;
  shownPages: ReaderPage[];
  /** Reports the height without `children`, which lie over the page. */
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

function formatSubtitle(part: OpenPart, shownPages: ReaderPage[]): string {
  const { score, file } = part;
  if (!file.data) return score.name;
  const numbers = shownPages.filter((shown) => shown.part === part).map(({ page }) => page);
  const range = `${numbers.length > 1 ? 'pages' : 'page'} ${numbers.join('–')}`;
  const name = isShowingEarlierFile(part) ? 'Earlier file' : score.name;
  const position = `${range} of ${file.data.pageCount}`;
  return name.length > LONG_NAME_LENGTH ? `${position} · ${name}` : `${name} · ${position}`;
}

export function ReaderHeader({
  part,
  shownPages,
  onHeightChange,
  children,
}: ReaderHeaderProps): ReactNode {
  const { width, height } = useScreenSize();
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  return (
    <View style={styles.overlay}>
      <View
        style={[styles.bar, { paddingTop, paddingHorizontal: useGutter(true) }]}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      >
        {/* The top of the screen's backdrop again, so that the bar is opaque but has no edge. */}
        <View style={[styles.backdrop, { width, height }]}>
          <Backdrop />
        </View>
        <TitleBar
          title={part.score.workTitle}
          subtitle={formatSubtitle(part, shownPages)}
          isName
          lineLimit={1}
        >
          <SaveStatus />
        </TitleBar>
      </View>
      <View style={{ marginHorizontal: useGutter() }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  bar: { paddingBottom: spacing.md, overflow: 'hidden' },
  backdrop: { position: 'absolute', top: 0, left: 0 },
});
