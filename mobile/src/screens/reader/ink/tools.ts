import type { StampName } from '@ripieno/core/ink/stamps';
import type { ReaderSettings } from '../../../stores/readerSettings';
import type { MarkStyle } from './markGestures';

/** `hand` pans and turns pages as in reading. */
export type Tool = 'hand' | 'eraser' | DrawingTool;
type DrawingTool = 'pen' | 'highlighter' | 'text' | StampName;

/** In ink units. A stave of an orchestral part is about 33 high. */
const MARK_WIDTHS = {
  fine: { pen: 1.8, highlighter: 14, symbol: 18 },
  medium: { pen: 3.2, highlighter: 26, symbol: 27 },
  bold: { pen: 6, highlighter: 44, symbol: 40 },
};

export function getMarkStyle(tool: DrawingTool, settings: ReaderSettings): MarkStyle {
  const widths = MARK_WIDTHS[settings.markSize];
  const color = settings.penColor;
  switch (tool) {
    case 'pen':
      return { color, width: widths.pen };
    case 'highlighter':
      return { color: settings.highlighterColor, width: widths.highlighter, isHighlight: true };
    case 'text':
      // The sample shows the size and position until the text has been typed.
      return { color, width: widths.symbol, text: 'Aa' };
    default:
      return { color, width: widths.symbol, stamp: tool };
  }
}
