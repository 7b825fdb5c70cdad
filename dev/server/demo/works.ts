import type { Context } from '@ripieno/backend/context';
import { saveWorkAlert } from '@ripieno/backend/services/works/myAlerts';
import { addToRepertoire, updateRepertoireEntry } from '@ripieno/backend/services/works/repertoire';
import { searchWorks } from '@ripieno/backend/services/works/searchWorks';
import type { RepertoireUpdate } from '@ripieno/core/contracts/repertoire';
import type { Work } from '@ripieno/core/contracts/works';
import type { DemoGroup, DemoGroups } from './groups';

export type DemoWorks = Record<
  | 'nachtmusik'
  | 'coriolan'
  | 'newWorld'
  | 'aveVerum'
  | 'ifYeLoveMe'
  | 'faureRequiem'
  | 'divertimento'
  | 'danziQuintet',
  Work
>;

/** The first result of a catalogue search, such as "dvorak 8". */
export async function findCatalogueWork(context: Context, query: string): Promise<Work> {
  const [work] = (await searchWorks(context, { q: query, limit: 1 })).items;
  if (!work) throw new Error(`No catalogue work matches "${query}"`);
  return work;
}

async function seedAlerts(context: Context, { userIds }: DemoGroups): Promise<void> {
  const queriesByUserId = {
    [userIds.manager]: ['mozart clarinet concerto', 'nielsen wind quintet'],
    [userIds.member]: ['sibelius symphony 2', 'faure requiem', 'lark ascending'],
    [userIds.visitor]: ['dvorak new world', 'dvorak serenade winds', 'tombeau de couperin'],
  };
  for (const [userId, queries] of Object.entries(queriesByUserId)) {
    for (const query of queries) {
      await saveWorkAlert(context, userId, (await findCatalogueWork(context, query)).id);
    }
  }
}

export async function seedRepertoire(context: Context, groups: DemoGroups): Promise<DemoWorks> {
  const { orchestra, choir, quintet } = groups;

  async function addWork(
    { groupId, manager }: DemoGroup,
    query: string,
    details?: RepertoireUpdate,
  ): Promise<Work> {
    const work = await findCatalogueWork(context, query);
    await addToRepertoire(context, groupId, [work.id]);
    if (details) await updateRepertoireEntry(context, manager, work.id, details);
    return work;
  }

  await seedAlerts(context, groups);
  await addWork(orchestra, 'farrenc symphony 3', {
    status: 'considering',
    notes: 'No trumpets or trombones, so pair it with something for the brass.',
  });
  await addWork(orchestra, 'danzon 2', {
    status: 'considering',
    notes: 'Hire only. Ask for a quote.',
  });
  await addWork(choir, 'rejoice in the lamb', { status: 'considering' });
  await addWork(quintet, 'arnold shanties', { status: 'considering' });
  return {
    nachtmusik: await addWork(orchestra, 'mozart k525'),
    coriolan: await addWork(orchestra, 'beethoven coriolan'),
    newWorld: await addWork(orchestra, 'dvorak new world', {
      edition: 'Bärenreiter, on loan from the city library',
      notes: 'We take the first-movement repeat. Strings need mutes for the Largo.',
    }),
    aveVerum: await addWork(choir, 'mozart k618'),
    ifYeLoveMe: await addWork(choir, 'tallis if ye love me'),
    faureRequiem: await addWork(choir, 'faure requiem', { edition: '1893 version' }),
    divertimento: await addWork(quintet, 'haydn divertimento 46'),
    danziQuintet: await addWork(quintet, 'danzi 56 1'),
  };
}
