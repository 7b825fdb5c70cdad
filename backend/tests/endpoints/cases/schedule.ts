import type { EventInput } from '@ripieno/core/contracts/events';
import {
  buildGroupInput,
  EDIT_STAMP,
  type EndpointCases,
  FULL_MEMBERS,
  HIDDEN,
  MANAGERS,
  MEMBERS_AND_GUESTS,
  SIGNED_IN,
} from '../endpointCase';
import type { Fixture } from '../fixture';

function buildRehearsal({ work, member, draftConcert }: Fixture): EventInput {
  return {
    type: 'rehearsal',
    title: 'Sectional',
    venue: 'Town Hall',
    startsAt: '2027-03-21T19:30',
    endsAt: '2027-03-21T21:30',
    callAt: '2027-03-21T19:00',
    replyBy: '2027-03-14',
    plan: [{ time: '19:30', workId: work.id, title: 'Tides', note: '' }],
    audience: 'people',
    audienceUserIds: [member.id],
    performanceId: draftConcert.id,
  };
}

const PERIOD = { from: '2026-01-01', to: '2027-12-31' };

export const SCHEDULE_CASES: EndpointCases = {
  listEvents: [MEMBERS_AND_GUESTS, buildGroupInput],
  listMyEvents: [SIGNED_IN],
  listVenues: [MANAGERS, buildGroupInput],
  createEvent: [MANAGERS, (fixture) => ({ params: fixture.params, body: buildRehearsal(fixture) })],
  createEventSeries: [
    MANAGERS,
    (fixture) => ({
      params: fixture.params,
      body: {
        ...buildRehearsal(fixture),
        everyWeeks: 1,
        until: '2027-04-11',
        skippedDates: ['2027-03-28'],
      },
    }),
  ],
  getEvent: [FULL_MEMBERS, ({ eventId }) => ({ params: { eventId } })],
  updateEvent: [
    MANAGERS,
    (fixture) => ({ params: { eventId: fixture.eventId }, body: buildRehearsal(fixture) }),
  ],
  deleteEvent: [MANAGERS, ({ cancelledEventId }) => ({ params: { eventId: cancelledEventId } })],

  saveRsvp: [
    FULL_MEMBERS,
    ({ eventId }) => ({ params: { eventId }, body: { answer: 'no', ...EDIT_STAMP } }),
  ],
  getEventReplies: [FULL_MEMBERS, ({ eventId }) => ({ params: { eventId } })],
  sendNudge: [MANAGERS, ({ eventId }) => ({ params: { eventId } })],
  listAbsences: [SIGNED_IN],
  createAbsence: [
    { ...SIGNED_IN, visitor: 422, removedMember: 422, otherManager: 422 },
    ({ params }) => ({ body: { ...params, startsOn: '2027-01-12', endsOn: '2027-01-20' } }),
  ],
  deleteAbsence: [
    { ...HIDDEN, member: 200 },
    ({ absence }) => ({ params: { absenceId: absence.id } }),
  ],

  getRollCall: [MANAGERS, ({ eventId }) => ({ params: { eventId } })],
  saveMarks: [
    MANAGERS,
    ({ eventId, member }) => ({
      params: { eventId },
      body: { marks: [{ userId: member.id, mark: 'late', ...EDIT_STAMP }] },
    }),
  ],
  getMemberAttendance: [
    MANAGERS,
    ({ params, secondMember }) => ({
      params: { ...params, userId: secondMember.id },
      query: PERIOD,
    }),
  ],
  getAttendanceReport: [MANAGERS, ({ params }) => ({ params, query: PERIOD })],
  getAttendanceGrid: [MANAGERS, ({ params, eventId }) => ({ params, query: { eventId } })],
  exportAttendance: [MANAGERS, ({ params }) => ({ params, query: PERIOD })],
};
