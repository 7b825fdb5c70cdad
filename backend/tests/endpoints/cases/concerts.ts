import type { Marker } from '@ripieno/core/contracts/stage';
import { DEFAULT_STAGE } from '@ripieno/core/music/stage/plan';
import {
  buildGroupInput,
  CLIENT_ID,
  type EndpointCases,
  FULL_MEMBERS,
  MANAGERS,
  MEMBERS_AND_GUESTS,
  SIGNED_IN,
} from '../endpointCase';
import type { Fixture } from '../fixture';

const SEAT: Marker = {
  id: '00000000-0000-4000-8000-000000000001',
  kind: 'seat',
  x: 0,
  y: 2,
  width: 0.6,
  depth: 0.6,
  rotation: 0,
  label: '',
  part: 'Violin I',
  rank: 1,
  userId: null,
};

function buildConcertInput({ draftConcert }: Fixture): { params: { performanceId: string } } {
  return { params: draftConcert.params };
}

export const CONCERT_CASES: EndpointCases = {
  listConcerts: [MEMBERS_AND_GUESTS, buildGroupInput],
  createConcert: [
    MANAGERS,
    ({ params }) => ({
      params,
      body: {
        title: 'Gala',
        venue: 'Town Hall',
        startsAt: '2027-03-20T19:30',
        endsAt: '2027-03-20T21:30',
      },
    }),
  ],
  getConcert: [FULL_MEMBERS, buildConcertInput],
  updateConcert: [
    MANAGERS,
    ({ publicConcert }) => ({ params: publicConcert.params, body: { title: 'Gala' } }),
  ],
  deleteConcert: [MANAGERS, ({ pastConcert }) => ({ params: pastConcert.params })],
  setConcertPublication: [
    MANAGERS,
    ({ draftConcert }) => ({ params: draftConcert.params, body: { isPublic: true } }),
  ],
  listConcertPlayers: [MANAGERS, buildConcertInput],
  getMissedRehearsals: [MANAGERS, buildConcertInput],

  addProgrammeItem: [
    MANAGERS,
    ({ draftConcert, unusedWork }) => ({
      params: draftConcert.params,
      body: { workId: unusedWork.id },
    }),
  ],
  updateProgrammeItem: [
    MANAGERS,
    ({ draftConcert, itemId }) => ({
      params: { ...draftConcert.params, itemId },
      body: { durationMinutes: 12, soloists: [{ name: 'Mina', role: 'Violin' }] },
    }),
  ],
  removeProgrammeItem: [
    MANAGERS,
    ({ draftConcert, itemId }) => ({ params: { ...draftConcert.params, itemId } }),
  ],
  orderProgramme: [
    MANAGERS,
    ({ draftConcert, itemId }) => ({ params: draftConcert.params, body: { itemIds: [itemId] } }),
  ],
  downloadProgramme: [FULL_MEMBERS, buildConcertInput],

  saveInstrumentation: [
    MANAGERS,
    ({ draftConcert, itemId }) => ({
      params: draftConcert.params,
      body: {
        itemIds: [itemId],
        text: '1 flute',
        addsMissingParts: true,
        sections: [
          {
            part: 'Flute',
            isRosterSized: false,
            divisionCount: 1,
            chairs: [{ instrument: 'Alto flute', doublings: ['Piccolo'] }],
          },
        ],
      },
    }),
  ],
  fillChairs: [
    MANAGERS,
    ({ draftConcert, itemId }) => ({ params: draftConcert.params, body: { itemId } }),
  ],
  assignChair: [
    MANAGERS,
    ({ draftConcert, itemId, member, secondMember }) => ({
      params: draftConcert.params,
      body: { itemId, part: 'Violin I', holderId: member.id, userId: secondMember.id },
    }),
  ],
  orderSection: [
    MANAGERS,
    ({ draftConcert, itemId, member }) => ({
      params: draftConcert.params,
      body: { itemId, part: 'Violin I', userIds: [member.id] },
    }),
  ],

  getPerformerList: [MANAGERS, buildConcertInput],
  savePerformer: [
    MANAGERS,
    ({ pastConcert, member }) => ({
      params: { ...pastConcert.params, userId: member.id },
      body: { part: 'Violin I' },
    }),
  ],
  removePerformer: [
    MANAGERS,
    ({ pastConcert, member }) => ({ params: { ...pastConcert.params, userId: member.id } }),
  ],
  listPerformanceRecord: [SIGNED_IN],

  getStageLayout: [FULL_MEMBERS, buildConcertInput],
  editStageLayout: [
    MANAGERS,
    ({ draftConcert, member }) => ({
      params: draftConcert.params,
      body: {
        stage: { before: DEFAULT_STAGE, after: { ...DEFAULT_STAGE, width: 20 } },
        markers: [{ before: null, after: { ...SEAT, userId: member.id } }],
        ...CLIENT_ID,
      },
    }),
  ],
  printStageLayout: [FULL_MEMBERS, buildConcertInput],
  listStageLayouts: [MANAGERS, buildGroupInput],
};
