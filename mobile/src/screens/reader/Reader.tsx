import { useIsFocused } from '@react-navigation/native';
import type { ScorePage } from '@ripieno/core/contracts/annotations';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Backdrop } from '../../components/Backdrop';
import { useAndroidBack, useDisabledSwipeBack } from '../../hooks/useSystemBack';
import { useForcedDarkTheme } from '../../theme/forcedDarkTheme';
import { PAGE_COLORS } from '../../theme/inkColors';
import { PracticeOffer } from '../practice/PracticeOffer';
import { FileState } from './controls/FileState';
import { MarkingBar } from './controls/MarkingBar';
import { MarkOptionsSheet } from './controls/MarkOptionsSheet';
import { PageIndicator } from './controls/PageIndicator';
import { PagesSheet } from './controls/PagesSheet';
import { PartNotices } from './controls/PartNotices';
import { ReaderHeader } from './controls/ReaderHeader';
import { ReadingBar } from './controls/ReadingBar';
import { TextMarkSheet } from './controls/TextMarkSheet';
import { ViewSheet } from './controls/ViewSheet';
import { useMarking } from './ink/useMarking';
import { listReaderPages, type OpenPart } from './readerPages';
import { useReaderSettings } from './settings';
import { useDisplayAwake } from './useDisplayAwake';
import { usePedal } from './usePedal';
import type { GestureTargets } from './viewport/pointerGestures';
import { ScoreViewport } from './viewport/ScoreViewport';
import { usePageLayout } from './viewport/usePageLayout';
import { usePaging } from './viewport/usePaging';

/** A tap within this fraction of either side turns the page. */
const TURN_ZONE_FRACTION = 1 / 3;

/** `controls` is reading with the bars over the page. Only `marking` makes room for its bars. */
type Mode = 'fullScreen' | 'controls' | 'marking';

interface ReaderProps {
  /** At least one. */
  parts: OpenPart[];
  initialPage: ScorePage;
  /** Opens an earlier file of a part or, without `fileRef`, its current one. */
  onSelectFile: (partScoreId: string, fileRef: string | undefined) => void;
}

export function Reader({ parts, initialPage, onSelectFile }: ReaderProps): ReactNode {
  const isFocused = useIsFocused();
  const { isDimmed, isStylusOnly } = useReaderSettings();
  const [mode, setMode] = useState<Mode>('controls');
  const [sheet, setSheet] = useState<'pages' | 'view' | 'markOptions' | null>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [toolbarHeight, setToolbarHeight] = useState(0);

  const pages = useMemo(() => listReaderPages(parts), [parts]);
  const barHeights = mode === 'marking' ? { top: headerHeight, bottom: toolbarHeight } : null;
  const layout = usePageLayout(pages.length, barHeights);
  const paging = usePaging(pages, initialPage, layout);
  const marking = useMarking(paging);

  function advanceView(direction: 1 | -1): void {
    if (mode === 'controls') setMode('fullScreen');
    paging.advanceView(direction);
  }

  /** A page past the end of the current file opens in the latest file that has it. */
  function openPage({ score, earlierFiles }: OpenPart, page: number): void {
    const earlierFile =
      page > score.pageCount ? earlierFiles.find((file) => file.pageCount >= page) : undefined;
    onSelectFile(score.id, earlierFile?.fileRef);
    paging.showPage({ partScoreId: score.id, page });
    setSheet(null);
  }

  const targets: GestureTargets = {
    startMark: marking.startMark,
    startFraming: paging.framing.startGesture,
    onSwipe: advanceView,
    getPointerRole(isStylus) {
      if (mode !== 'marking' || marking.tool === 'hand') return 'navigate';
      return isStylus || !isStylusOnly ? 'mark' : 'none';
    },
    onTap([x]) {
      const fraction = (x - layout.area.x) / layout.area.width;
      if (fraction < TURN_ZONE_FRACTION) advanceView(-1);
      else if (fraction > 1 - TURN_ZONE_FRACTION) advanceView(1);
      else if (mode !== 'marking') setMode(mode === 'controls' ? 'fullScreen' : 'controls');
    },
  };

  useDisplayAwake(isFocused);
  useForcedDarkTheme(isFocused && isDimmed);
  usePedal(isFocused && !sheet && !marking.isAwaitingText, advanceView);
  // A page turn or a stroke that starts at the edge must not close the reader.
  useDisabledSwipeBack();
  useAndroidBack(() => setMode('controls'), isFocused && mode !== 'controls');

  const shownPages = paging.shownPages.map(({ page }) => page);
  const [currentPage] = shownPages;
  if (!currentPage) return null;
  const closeSheet = (): void => setSheet(null);

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar hidden />}
      <PracticeOffer score={currentPage.part.score} />
      {!isDimmed && <Backdrop />}
      <ScoreViewport paging={paging} targets={targets} />
      <FileState shownPages={paging.shownPages} />

      {mode === 'fullScreen' ? (
        <PageIndicator page={currentPage} onPress={() => setMode('controls')} />
      ) : (
        <ReaderHeader
          part={currentPage.part}
          shownPages={shownPages}
          onHeightChange={setHeaderHeight}
        >
          {mode === 'controls' && <PartNotices page={currentPage} onOpenPage={openPage} />}
        </ReaderHeader>
      )}
      {mode === 'controls' && (
        <ReadingBar
          paging={paging}
          onOpenPages={() => setSheet('pages')}
          onOpenView={() => setSheet('view')}
          onMark={() => setMode('marking')}
          onFullScreen={() => setMode('fullScreen')}
        />
      )}
      {mode === 'marking' && (
        <MarkingBar
          score={currentPage.part.score}
          marking={marking}
          paging={paging}
          onOpenOptions={() => setSheet('markOptions')}
          onDone={() => setMode('controls')}
          onHeightChange={setToolbarHeight}
        />
      )}

      {sheet === 'pages' && (
        <PagesSheet parts={parts} page={currentPage} onOpenPage={openPage} onClose={closeSheet} />
      )}
      {sheet === 'view' && (
        <ViewSheet score={currentPage.part.score} framing={paging.framing} onClose={closeSheet} />
      )}
      {sheet === 'markOptions' && <MarkOptionsSheet marking={marking} onClose={closeSheet} />}
      {marking.isAwaitingText && <TextMarkSheet onComplete={marking.completeText} />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: PAGE_COLORS.dimmedPaper } });
