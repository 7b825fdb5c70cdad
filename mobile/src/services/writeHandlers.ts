import type { WriteHandler } from '../offline/writeQueue';
import { rsvpWriteHandler } from './events';

/** One handler for each endpoint that is written through the queue. */
export const writeHandlers: WriteHandler[] = [rsvpWriteHandler];
