import type { Context, Member } from '@ripieno/backend/context';
import { groups as groupsTable } from '@ripieno/backend/db/schema/groups';
import { createApplication } from '@ripieno/backend/services/recruitment/apply';
import { createNotice } from '@ripieno/backend/services/recruitment/writeNotices';
import { listParts } from '@ripieno/backend/services/groups/parts';
import { getGroupDate } from '@ripieno/backend/services/shared/groupTime';
import type { Notice, NoticeInput } from '@ripieno/core/contracts/notices';
import { shiftDate } from '@ripieno/core/rules/wallClock';
import { and, eq, ne } from 'drizzle-orm';
import type { DemoSeasons } from './events';
import { DEMO_REGION, type DemoGroups } from './groups';

const OTHER_DESCRIPTIONS = [
  'Two of our longest-serving members are moving away. Come to a rehearsal or two and see how you like us.',
  'We have room to grow this season. Returning after years away is no obstacle: half of us did the same.',
  'We need confident sight-readers for an ambitious spring. Lifts from the station can be arranged.',
];

function postNotice(
  context: Context,
  manager: Member,
  openDays: number,
  input: Omit<NoticeInput, 'deadline'>,
): Promise<Notice> {
  const deadline = shiftDate(getGroupDate(context.clock.now(), manager.timeZone), openDays);
  return createNotice(context, manager, { ...input, deadline });
}

/** Notices of groups in other regions, so that the board is not only Bristol's. */
async function seedOtherNotices(
  context: Context,
  { orchestra: { manager } }: DemoGroups,
): Promise<void> {
  const otherGroups = await context.db
    .select()
    .from(groupsTable)
    .where(
      and(
        groupsTable.isPublic,
        ne(groupsTable.region, DEMO_REGION),
        eq(groupsTable.timeZone, manager.timeZone),
      ),
    )
    .orderBy(groupsTable.name);
  for (const [index, description] of OTHER_DESCRIPTIONS.entries()) {
    const groupId = otherGroups[index]?.id;
    if (!groupId) return;
    const parts = (await listParts(context, groupId)).slice(-3, -1).map(({ name }) => name);
    await postNotice(context, { ...manager, groupId }, 25 + 9 * index, {
      kind: 'member',
      parts,
      description,
    });
  }
}

export async function seedRecruitment(
  context: Context,
  groups: DemoGroups,
  seasons: DemoSeasons,
): Promise<void> {
  const { orchestra, choir, quintet, userIds } = groups;
  const guestNotice = await postNotice(context, orchestra.manager, 21, {
    kind: 'guest',
    parts: ['Oboe', 'Horn'],
    eventId: seasons.orchestra.concert.id,
    description:
      'We need a fourth horn, and an oboist who would enjoy the cor anglais solo, for Dvořák’s “New World”. Travel is paid.',
  });
  await postNotice(context, choir.manager, 45, {
    kind: 'member',
    parts: ['Tenor', 'Bass'],
    description:
      'Like every choir, we would love more tenors and basses. Sing with us for three weeks before you decide.',
  });
  await seedOtherNotices(context, groups);

  for (const { userId, part } of quintet.members.filter(
    (member) => member.part === 'Oboe' || member.part === 'Horn',
  )) {
    const input =
      part === 'Oboe'
        ? {
            noticeId: guestNotice.id,
            message: 'I have my own cor anglais, and can come to all but the first rehearsal.',
          }
        : {
            message:
              'I play in Helen’s quintet and miss the big repertoire. Happy to bump or play fourth.',
          };
    await createApplication(context, userId, orchestra.groupId, { ...input, part });
  }
  await createApplication(context, userIds.visitor, choir.groupId, {
    part: 'Tenor',
    message: 'I’m new in Bristol. The oboe comes first, but I sang tenor all through university.',
  });
}
