import {
  buildGroupInput,
  CLIENT_ID,
  type EndpointCases,
  HIDDEN,
  MANAGERS,
  MEMBERS_AND_GUESTS,
  SIGNED_IN,
  type Statuses,
} from '../endpointCase';

// A code that was issued before the removal is not valid for the removed member.
const INVITED: Statuses = { ...SIGNED_IN, removedMember: 422 };
const BILL = { amountMinor: 3000, dueDate: '2027-02-01', ...CLIENT_ID };

export const GROUP_CASES: EndpointCases = {
  listMyGroups: [SIGNED_IN],
  getLocaleOptions: [SIGNED_IN],
  createGroup: [
    SIGNED_IN,
    () => ({
      body: {
        name: 'Quay Singers',
        type: 'choir',
        region: 'Bristol',
        intro: '',
        timeZone: 'Europe/London',
        currency: 'GBP',
      },
    }),
  ],
  getManagerSummary: [MANAGERS, buildGroupInput],
  updateGroupSettings: [MANAGERS, ({ params }) => ({ params, body: { timeZone: 'Asia/Seoul' } })],
  // Only the last member can dissolve a group.
  dissolveGroup: [{ ...MANAGERS, manager: 422 }, buildGroupInput],

  regenerateInviteCode: [MANAGERS, buildGroupInput],
  downloadInvitePoster: [MANAGERS, buildGroupInput],
  previewInvitation: [INVITED, ({ group }) => ({ body: { code: group.inviteCode } })],
  joinGroup: [INVITED, ({ group }) => ({ body: { code: group.inviteCode } })],
  listMembers: [MEMBERS_AND_GUESTS, buildGroupInput],
  updateMember: [
    MANAGERS,
    ({ params, member }) => ({
      params: { ...params, userId: member.id },
      body: { role: 'manager' },
    }),
  ],
  handOverGroup: [MANAGERS, ({ params, member }) => ({ params, body: { userId: member.id } })],
  removeMember: [
    MANAGERS,
    ({ params, secondMember }) => ({ params: { ...params, userId: secondMember.id } }),
  ],

  createPart: [MANAGERS, ({ params }) => ({ params, body: { name: 'Theorbo' } })],
  updatePart: [
    MANAGERS,
    ({ params, unusedPartId }) => ({
      params: { ...params, partId: unusedPartId },
      body: { name: 'Archlute' },
    }),
  ],
  deletePart: [
    MANAGERS,
    ({ params, unusedPartId, group }) => ({
      params: { ...params, partId: unusedPartId },
      query: { replacementId: group.parts[0].id },
    }),
  ],
  reorderParts: [
    MANAGERS,
    ({ params, group, unusedPartId }) => ({
      params,
      body: { partIds: [unusedPartId, ...group.parts.map(({ id }) => id)] },
    }),
  ],

  listMyDues: [SIGNED_IN],
  listCharges: [
    MEMBERS_AND_GUESTS,
    ({ params, charge }) => ({ params, query: { itemId: charge.itemId } }),
  ],
  listChargeHistory: [
    { ...HIDDEN, member: 200, manager: 200 },
    ({ charge }) => ({ params: { chargeId: charge.id } }),
  ],
  createBill: [
    MANAGERS,
    ({ params, member }) => ({ params, body: { item: 'Tour', userIds: [member.id], ...BILL } }),
  ],
  extendBill: [
    MANAGERS,
    ({ params, charge, secondMember }) => ({
      params: { ...params, itemId: charge.itemId },
      body: { userIds: [secondMember.id], ...BILL },
    }),
  ],
  changeCharges: [
    MANAGERS,
    ({ params, charge }) => ({
      params: { ...params, itemId: charge.itemId },
      body: {
        chargeIds: [charge.id],
        change: { kind: 'pay', paidAt: '2027-01-10', method: 'Cash' },
      },
    }),
  ],
  correctDuesItem: [
    MANAGERS,
    ({ params, charge }) => ({
      params: { ...params, itemId: charge.itemId },
      body: { amountMinor: 3500, dueDate: '2027-03-01' },
    }),
  ],
  getDuesReport: [MANAGERS, buildGroupInput],
  sendDuesReminders: [
    MANAGERS,
    ({ params, charge }) => ({ params, body: { itemId: charge.itemId } }),
  ],
  savePaymentInstructions: [
    MANAGERS,
    ({ params }) => ({ params, body: { paymentInstructions: 'Cash only.' } }),
  ],
  exportDues: [MANAGERS, buildGroupInput],
};
