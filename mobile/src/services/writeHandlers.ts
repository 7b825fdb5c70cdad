import type { WriteHandler } from '../offline/writeQueue';
import { bookmarkWriteHandler } from './bookmarks';
import { rsvpWriteHandler } from './events';
import { inkWriteHandler } from './inkSync';
import { practiceWriteHandlers } from './practice';
import { marksWriteHandler } from './rollCall';
import { stageWriteHandler } from './stage';

/** One handler for each endpoint that is written through the queue. */
export const writeHandlers: WriteHandler[] = [
  bookmarkWriteHandler,
  inkWriteHandler,
  marksWriteHandler,
  ...practiceWriteHandlers,
  rsvpWriteHandler,
  stageWriteHandler,
];
