import { endpoints } from '@ripieno/core';
import { createAbsence, deleteAbsence, listAbsences } from '../services/events/absences';
import { sendNudge } from '../services/events/answerRequests';
import {
  createCalendarFeed,
  deleteCalendarFeed,
  downloadCalendarFeed,
  getCalendarFeed,
} from '../services/events/calendarFeed';
import { createEvent, createEventSeries } from '../services/events/createEvents';
import { deleteEvent } from '../services/events/deleteEvent';
import { getEvent, listEvents } from '../services/events/readEvents';
import { getEventReplies } from '../services/events/replies';
import { saveRsvp } from '../services/events/rsvps';
import { updateEvent } from '../services/events/updateEvent';
import { listVenues } from '../services/events/venues';
import { bindEndpoint, type Route } from './route';

export const eventRoutes: Route[] = [
  bindEndpoint(endpoints.listEvents, ({ context, caller, query }) =>
    listEvents(context, caller, query),
  ),
  bindEndpoint(endpoints.listMyEvents, ({ context, caller, query }) =>
    listEvents(context, caller, query),
  ),
  bindEndpoint(endpoints.listVenues, ({ context, caller }) => listVenues(context, caller.groupId)),
  bindEndpoint(endpoints.createEvent, ({ context, caller, body }) =>
    createEvent(context, caller, body),
  ),
  bindEndpoint(endpoints.createEventSeries, ({ context, caller, body }) =>
    createEventSeries(context, caller, body),
  ),
  bindEndpoint(endpoints.getEvent, ({ context, caller, params }) =>
    getEvent(context, caller, params.eventId),
  ),
  bindEndpoint(endpoints.updateEvent, ({ context, caller, params, body }) =>
    updateEvent(context, caller, params.eventId, body),
  ),
  bindEndpoint(endpoints.deleteEvent, ({ context, caller, params, query }) =>
    deleteEvent(context, caller, params.eventId, query.scope),
  ),

  bindEndpoint(endpoints.saveRsvp, ({ context, caller, params, body }) =>
    saveRsvp(context, caller, params.eventId, body),
  ),
  bindEndpoint(endpoints.getEventReplies, ({ context, caller, params }) =>
    getEventReplies(context, caller, params.eventId),
  ),
  bindEndpoint(endpoints.sendNudge, ({ context, caller, params }) =>
    sendNudge(context, caller, params.eventId),
  ),

  bindEndpoint(endpoints.listAbsences, ({ context, caller }) =>
    listAbsences(context, caller.userId),
  ),
  bindEndpoint(endpoints.createAbsence, ({ context, caller, body }) =>
    createAbsence(context, caller.userId, body),
  ),
  bindEndpoint(endpoints.deleteAbsence, ({ context, caller, params }) =>
    deleteAbsence(context, caller.userId, params.absenceId),
  ),

  bindEndpoint(endpoints.getCalendarFeed, ({ context, caller }) =>
    getCalendarFeed(context, caller.userId),
  ),
  bindEndpoint(endpoints.createCalendarFeed, ({ context, caller }) =>
    createCalendarFeed(context, caller.userId),
  ),
  bindEndpoint(endpoints.deleteCalendarFeed, ({ context, caller }) =>
    deleteCalendarFeed(context, caller.userId),
  ),
  bindEndpoint(endpoints.downloadCalendarFeed, ({ context, query }) =>
    downloadCalendarFeed(context, query.token),
  ),
];
