import type { Context } from '@ripieno/backend/context';
import { equalsAny, getOnlyRow } from '@ripieno/backend/db/queries';
import { inboxItems } from '@ripieno/backend/db/schema/inbox';
import { reportContent } from '@ripieno/backend/services/community/reports';
import { createComment, createPost } from '@ripieno/backend/services/community/writePosts';
import { subMinutes } from 'date-fns/subMinutes';
import sharp from 'sharp';
import { withFixedClock } from './fixedClock';
import type { DemoGroupKey, DemoGroups } from './groups';

interface Thread {
  group: DemoGroupKey;
  isPublic?: boolean;
  hasPhoto?: boolean;
  isReported?: boolean;
  hoursAgo: number;
  /** The post and then its comments, each with its author's index in the group. */
  messages: [memberIndex: number, body: string][];
}

const THREADS: Thread[] = [
  {
    group: 'choir',
    isPublic: true,
    hasPhoto: true,
    hoursAgo: 3,
    messages: [
      [
        4,
        'The poster for our candlelit concert is back from the printer. One of our altos drew it.',
      ],
      [15, 'I’ll put one up in the library.'],
    ],
  },
  {
    group: 'orchestra',
    isPublic: true,
    hoursAgo: 26,
    messages: [
      [
        1,
        'Second violins who have survived the “New World” finale: what fingering do you use for the triplets?',
      ],
      [40, 'Stay in second position. It feels wrong for a week and then it’s easy.'],
      [27, 'And practise it in dotted rhythms first.'],
    ],
  },
  {
    group: 'quintet',
    isPublic: true,
    hoursAgo: 75,
    messages: [
      [
        4,
        'Back on the bassoon after nineteen years, and I only counted one bar wrong on Sunday. It is never too late.',
      ],
    ],
  },
  {
    group: 'orchestra',
    hoursAgo: 20,
    messages: [
      [60, 'I drive in from Bath every Tuesday and have room for two, or for one and a cello.'],
      [52, 'Yes please. Just a viola.'],
    ],
  },
  {
    group: 'orchestra',
    isReported: true,
    hoursAgo: 50,
    messages: [[17, 'My cousin sells conservatories, and there is ten per cent off this month.']],
  },
  {
    group: 'choir',
    hoursAgo: 44,
    messages: [[9, 'Someone left a green scarf and a very good pencil in the vestry.']],
  },
  {
    group: 'quintet',
    hoursAgo: 90,
    messages: [[1, 'Shall we try the Nielsen once the library concert is over?']],
  },
];

function drawCandlePoster(): Promise<Buffer> {
  const candles = [250, 330, 190, 290, 230].map((top, index) => {
    const x = 170 + index * 140;
    return `<circle cx="${x}" cy="${top - 40}" r="110" fill="url(#glow)"/>
      <path d="M${x} ${top - 85}q34 58 0 76q-34-18 0-76" fill="#FCD34D"/>
      <rect x="${x - 28}" y="${top}" width="56" height="${600 - top}" rx="8" fill="#FEF3C7"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="540">
    <radialGradient id="glow"><stop stop-color="#F59E0B" stop-opacity=".7"/><stop offset="1" stop-color="#F59E0B" stop-opacity="0"/></radialGradient>
    <rect width="900" height="540" fill="#1E1B4B"/>${candles.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

async function seedThread(
  context: Context,
  groups: DemoGroups,
  thread: Thread,
  threadIndex: number,
): Promise<string> {
  const { groupId, members, manager } = groups[thread.group];
  const messages = thread.messages.map(([memberIndex, body], index) => ({
    context: withFixedClock(
      context,
      subMinutes(context.clock.now(), thread.hoursAgo * 60 - index * 35),
    ),
    authorId: (members[memberIndex] ?? manager).userId,
    input: { body, clientId: `demo-post-${threadIndex}-${index}` },
  }));
  const first = getOnlyRow(messages);
  const input = { ...first.input, groupId: thread.isPublic ? null : groupId };
  const { id: postId } = await createPost(
    first.context,
    first.authorId,
    input,
    thread.hasPhoto ? await drawCandlePoster() : undefined,
  );
  for (const comment of messages.slice(1))
    await createComment(comment.context, comment.authorId, postId, comment.input);
  if (thread.isReported)
    await reportContent(context, groups.userIds.member, { postId, reason: 'spam' });
  return postId;
}

export async function seedCommunity(context: Context, groups: DemoGroups): Promise<void> {
  const postIds: string[] = [];
  for (const [index, thread] of THREADS.entries())
    postIds.push(await seedThread(context, groups, thread, index));
  await context.db
    .update(inboxItems)
    .set({ readAt: context.clock.now() })
    .where(equalsAny(inboxItems.notificationId, postIds));
}
