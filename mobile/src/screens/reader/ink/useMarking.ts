import type { Stroke } from '@ripieno/core/contracts/annotations';
import { getInkSize, type Point } from '@ripieno/core/ink/geometry';
import { fitTextToPage } from '@ripieno/core/ink/textMarks';
import { useState } from 'react';
import { getPageStrokes, isSamePage } from '../../../services/ink';
import type { ReaderPage } from '../readerPages';
import { useReaderSettings } from '../settings';
import { transformRect } from '../viewport/framing';
import { containsPoint, type Rect } from '../viewport/pageLayout';
import { getClipRect } from '../viewport/positionedPages';
import type { MarkGesture } from '../viewport/pointerGestures';
import type { Paging } from '../viewport/usePaging';
import { startErasing, startLine, startPlacement } from './markGestures';
import { getMarkStyle, type Tool } from './tools';
import { type InkHistory, useInkHistory } from './useInkHistory';

export interface Marking {
  tool: Tool;
  selectTool: (tool: Tool) => void;
  history: InkHistory;
  startMark: (position: Point) => MarkGesture | null;
  /** The text tool has been given a position and needs its text. */
  isAwaitingText: boolean;
  /** Null abandons the mark. */
  completeText: (text: string | null) => void;
}

export function useMarking({ shownPages, framing, showPage }: Paging): Marking {
  const settings = useReaderSettings();
  const [tool, selectTool] = useState<Tool>('pen');
  const [textMark, setTextMark] = useState<{ page: ReaderPage; stroke: Stroke } | null>(null);
  const history = useInkHistory((page) => {
    if (!shownPages.some((shown) => isSamePage(shown.page, page))) showPage(page);
  });

  function addStroke(page: ReaderPage, stroke: Stroke): void {
    history.applyChange({ page, added: [stroke], erased: [] });
  }

  function startTool(page: ReaderPage, pageRect: Rect): MarkGesture | null {
    if (tool === 'hand') return null;
    if (tool === 'eraser') {
      return startErasing(pageRect, getPageStrokes(page), (erased) =>
        history.applyChange({ page, added: [], erased }),
      );
    }
    const start = tool === 'pen' || tool === 'highlighter' ? startLine : startPlacement;
    return start(pageRect, getMarkStyle(tool, settings), (stroke) =>
      tool === 'text' ? setTextMark({ page, stroke }) : addStroke(page, stroke),
    );
  }

  return {
    tool,
    selectTool,
    history,
    isAwaitingText: textMark !== null,

    startMark(position) {
      const target = shownPages
        .map((shown) => ({ ...shown, rect: transformRect(shown.rect, framing.getFraming()) }))
        .find(({ rect, visibility }) => containsPoint(getClipRect(rect, visibility), position));
      if (!target?.page.part.file.data) return null;
      const gesture = startTool(target.page, target.rect);
      gesture?.move(position);
      return gesture;
    },

    completeText(text) {
      if (textMark && text !== null) {
        const { page, stroke } = textMark;
        addStroke(page, fitTextToPage({ ...stroke, text }, getInkSize(page.size)));
      }
      setTextMark(null);
    },
  };
}
