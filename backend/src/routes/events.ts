import { endpoints } from '@ripieno/core';
import { getEvent, listEvents } from '../services/events/readEvents';
import { saveRsvp } from '../services/events/rsvps';
import { createEvent, updateEvent } from '../services/events/writeEvents';
import { bindEndpoint, type Route } from './route';

export const eventRoutes: Route[] = [
  bindEndpoint(endpoints.listEvents, ({ context, caller, query }) =>
    listEvents(context, caller, query),
  ),
  bindEndpoint(endpoints.createEvent, ({ context, caller, body }) =>
    createEvent(context, caller, body),
  ),
  bindEndpoint(endpoints.getEvent, ({ context, caller, params }) =>
    getEvent(context, caller, params.eventId),
  ),
  bindEndpoint(endpoints.updateEvent, ({ context, caller, params, body }) =>
    updateEvent(context, caller, params.eventId, body),
  ),
  bindEndpoint(endpoints.saveRsvp, ({ context, caller, params, body }) =>
    saveRsvp(context, caller, params.eventId, body),
  ),
];
