export interface CalendarEntry {
  /** The record's id. It becomes the UID, so it must not change when the record does. */
  id: string;
  title: string;
  startsAt: Date;
  endsAt: Date;
  location: string;
  description?: string;
  url?: string;
  /** Calendars ignore an update unless this has increased. */
  revision?: number;
  isCancelled?: boolean;
  /** Leaves the time free in the subscriber's availability. */
  isFree?: boolean;
}

interface CalendarDocument {
  entries: CalendarEntry[];
  generatedAt: Date;
  /** Only for a subscription: Outlook opens a named file as a separate calendar. */
  feedName?: string;
}

const FEED_REFRESH_SECONDS = 3600;

/** RFC 5545 forbids control characters in text, and ical-generator escapes only line breaks. */
function removeControlCharacters(document: string): string {
  return document.replace(/(?![\t\r\n])\p{Cc}/gu, '');
}

/**
 * Renders an iCalendar document. Every time is in UTC, so none depends on the subscriber's time
 * zone.
 */
export async function renderCalendar({
  entries,
  generatedAt,
  feedName,
}: CalendarDocument): Promise<string> {
  const { ICalCalendar, ICalEventStatus, ICalEventTransparency } = await import('ical-generator');
  const calendar = new ICalCalendar({
    prodId: { company: 'Ripieno', product: 'Ripieno' },
    ...(feedName && { name: feedName, ttl: FEED_REFRESH_SECONDS }),
    events: entries.map((entry) => ({
      id: entry.id,
      stamp: generatedAt,
      sequence: entry.revision ?? 0,
      // Google Calendar and Outlook do not show a subscribed event's status.
      summary: entry.isCancelled ? `Cancelled: ${entry.title}` : entry.title,
      status: entry.isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      transparency:
        entry.isFree || entry.isCancelled
          ? ICalEventTransparency.TRANSPARENT
          : ICalEventTransparency.OPAQUE,
      start: entry.startsAt,
      end: entry.endsAt,
      location: entry.location || null,
      description: entry.description || null,
      url: entry.url ?? null,
    })),
  });
  return `${removeControlCharacters(calendar.toString())}\r\n`;
}
