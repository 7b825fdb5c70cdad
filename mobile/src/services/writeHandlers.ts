import type { WriteHandler } from '../offline/writeQueue';
import { rsvpWriteHandler } from './events';
import { marksWriteHandler } from './rollCall';

/** One handler for each endpoint that is written through the queue. */
export const writeHandlers: WriteHandler[] = [marksWriteHandler, rsvpWriteHandler];
