import { idSchema } from '@ripieno/core/contracts/common';
import { formatShortWorkTitle, formatWorkTitle } from '@ripieno/core/music/workTitles';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import type { Context } from '../../context';
import { RequestError } from '../../errors';
import { getNotice } from '../recruitment/readNotices';
import { getWork } from '../works/readWork';
import { getGroupPage } from './readGroupPage';
import { getPerformance } from './readPerformance';

export interface LinkPreview {
  title: string;
  description: string;
}

const DEFAULT_PREVIEW: LinkPreview = {
  title: 'Ripieno',
  description: 'Rehearsals, parts and concerts, for everyone in the ensemble.',
};

/** Each record is read as a signed-out caller, so a preview shows nothing that the page would not. */
async function describeRecord(
  context: Context,
  collection: string,
  id: string,
): Promise<LinkPreview> {
  switch (collection) {
    case 'groups': {
      const { name, region, intro } = await getGroupPage(context, null, id);
      return { title: name, description: joinDetails(region, intro) };
    }
    case 'performances': {
      const { title, group, date, venue } = await getPerformance(context, null, id);
      return {
        title,
        description: joinDetails(group.name, formatDate(date, 'd MMMM yyyy'), venue),
      };
    }
    case 'works': {
      const work = await getWork(context, id);
      return {
        title: formatShortWorkTitle(work),
        description: `Who is playing ${formatWorkTitle(work)}, and who has.`,
      };
    }
    case 'notices': {
      const { group, parts, description } = await getNotice(context, undefined, id);
      return { title: `${group.name} is looking for: ${parts.join(', ')}`, description };
    }
    default:
      return DEFAULT_PREVIEW;
  }
}

/** The title and description that a chat app shows for the app's `path`. */
export async function getLinkPreview(context: Context, path: string): Promise<LinkPreview> {
  const [collection = '', segment] = path.split('/');
  if (collection === 'join')
    return { ...DEFAULT_PREVIEW, title: 'You’re invited to a group on Ripieno' };
  const id = idSchema.safeParse(segment).data;
  if (!id) return DEFAULT_PREVIEW;
  return describeRecord(context, collection, id).catch((error: unknown) => {
    if (error instanceof RequestError) return DEFAULT_PREVIEW;
    throw error;
  });
}
