import { randomUUID } from 'node:crypto';

const HOUR_MS = 3_600_000;

export const formatHoursFromNow = (hours) =>
  `${new Date(Date.now() + hours * HOUR_MS).toISOString().slice(0, 19)}+00:00`;

export const user = {
  id: randomUUID(),
  authSubject: 'mina@example.org',
  displayName: 'Mina Kim',
  instrument: 'Violin',
  part: 'Violin II',
  region: 'Bristol',
  avatarRef: null,
  isNamePublic: true,
  pushToken: null,
  createdAt: formatHoursFromNow(-100),
};

export const group = {
  id: randomUUID(),
  name: 'Riverside Symphony',
  type: 'orchestra',
  region: 'Bristol',
  intro: '',
  isPublic: true,
  timeZone: 'UTC',
  logoRef: null,
  utcOffsetMinutes: 0,
  currency: 'GBP',
  parts: [{ id: randomUUID(), name: 'Violin II', instrument: 'violin' }],
  memberCount: 3,
  inviteCode: 'ACDEFGHJ',
  codeExpiresAt: formatHoursFromNow(100),
  role: 'manager',
  part: 'Violin II',
  isGuest: false,
};

export const event = {
  id: randomUUID(),
  groupId: group.id,
  type: 'rehearsal',
  title: 'Tutti rehearsal',
  startsAt: formatHoursFromNow(24),
  endsAt: formatHoursFromNow(26),
  callAt: null,
  venue: 'St Anne’s Hall',
  address: '',
  dress: '',
  notes: '',
  plan: [],
  replyBy: null,
  audience: 'everyone',
  audienceParts: [],
  seriesId: null,
  performanceId: null,
  isCancelled: false,
  cancelReason: '',
  rsvpCounts: { yes: 0, maybe: 0, no: 0, noReply: 3 },
  isCalled: true,
  myAnswer: null,
  myReason: '',
};

export const buildPage = (...items) => ({ items, nextCursor: null });
