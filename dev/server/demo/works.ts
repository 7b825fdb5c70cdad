import type { Context } from '@ripieno/backend/context';
import { addToRepertoire } from '@ripieno/backend/services/works/repertoire';
import { searchWorks } from '@ripieno/backend/services/works/searchWorks';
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

export async function seedRepertoire(
  context: Context,
  { orchestra, choir, quintet }: DemoGroups,
): Promise<DemoWorks> {
  async function addWork({ groupId }: DemoGroup, query: string): Promise<Work> {
    const work = await findCatalogueWork(context, query);
    await addToRepertoire(context, groupId, [work.id]);
    return work;
  }

  return {
    nachtmusik: await addWork(orchestra, 'mozart k525'),
    coriolan: await addWork(orchestra, 'beethoven coriolan'),
    newWorld: await addWork(orchestra, 'dvorak new world'),
    aveVerum: await addWork(choir, 'mozart k618'),
    ifYeLoveMe: await addWork(choir, 'tallis if ye love me'),
    faureRequiem: await addWork(choir, 'faure requiem'),
    divertimento: await addWork(quintet, 'haydn divertimento 46'),
    danziQuintet: await addWork(quintet, 'danzi 56 1'),
  };
}
