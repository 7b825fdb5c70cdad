import {
  buildGroupInput,
  type EndpointCases,
  EVERYONE,
  HIDDEN,
  MANAGERS,
  PHOTO,
  SIGNED_IN,
} from '../endpointCase';

export const DIRECTORY_CASES: EndpointCases = {
  searchGroups: [EVERYONE],
  listGroupFacets: [EVERYONE],
  listRegions: [EVERYONE],
  getGroupPage: [EVERYONE, buildGroupInput],
  updateGroupPage: [
    MANAGERS,
    ({ params }) => ({
      params,
      body: { foundedYear: 1998, rehearsalDays: ['monday'], vacancies: ['Oboe'] },
    }),
  ],
  saveGroupPicture: [
    MANAGERS,
    ({ params }) => ({ params: { ...params, kind: 'logo' }, file: PHOTO }),
  ],
  deleteGroupPicture: [MANAGERS, ({ params }) => ({ params: { ...params, kind: 'logo' } })],

  searchPerformances: [EVERYONE],
  searchGroupPerformances: [EVERYONE, buildGroupInput],
  getPerformance: [EVERYONE, ({ publicConcert }) => ({ params: publicConcert.params })],
  getPerformanceCalendar: [EVERYONE, ({ publicConcert }) => ({ params: publicConcert.params })],

  searchWorks: [EVERYONE],
  getWork: [EVERYONE, ({ catalogueWork }) => ({ params: { workId: catalogueWork.id } })],
  listWorkPerformances: [
    EVERYONE,
    ({ catalogueWork }) => ({ params: { workId: catalogueWork.id } }),
  ],
  listComposers: [EVERYONE],
  getComposer: [
    EVERYONE,
    ({ catalogueWork }) => ({ params: { composerId: catalogueWork.composerId } }),
  ],
  listWorkAlerts: [SIGNED_IN],
  saveWorkAlert: [SIGNED_IN, ({ catalogueWork }) => ({ params: { workId: catalogueWork.id } })],
  deleteWorkAlert: [SIGNED_IN, ({ catalogueWork }) => ({ params: { workId: catalogueWork.id } })],

  searchNotices: [EVERYONE],
  getNotice: [EVERYONE, ({ noticeId }) => ({ params: { noticeId } })],
  listGroupNotices: [MANAGERS, buildGroupInput],
  createNotice: [
    MANAGERS,
    ({ params, eventId }) => ({
      params,
      body: {
        kind: 'guest',
        parts: ['Oboe'],
        eventId,
        deadline: '2027-02-01',
        description: 'Come and play.',
      },
    }),
  ],
  updateNotice: [
    MANAGERS,
    ({ noticeId, eventId }) => ({
      params: { noticeId },
      body: { eventId, deadline: '2027-02-01' },
    }),
  ],

  getApplicationOptions: [SIGNED_IN, buildGroupInput],
  // Full members have nothing to apply for.
  createApplication: [
    { ...SIGNED_IN, member: 422, manager: 422 },
    ({ params, noticeId }) => ({ params, body: { noticeId, message: 'May I join?' } }),
  ],
  listMyApplications: [SIGNED_IN],
  withdrawApplication: [
    { ...HIDDEN, visitor: 200 },
    ({ applicationId }) => ({ params: { applicationId } }),
  ],
  listPendingApplications: [MANAGERS, buildGroupInput],
  listApplicantRecord: [MANAGERS, ({ applicationId }) => ({ params: { applicationId } })],
  decideApplication: [
    MANAGERS,
    ({ applicationId }) => ({ params: { applicationId }, body: { status: 'accepted' } }),
  ],
};
