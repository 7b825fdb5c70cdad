import {
  GROUP_PICTURE_KINDS,
  type GroupPage,
  type GroupPageInput,
  groupPageInputSchema,
} from '@ripieno/core/contracts/groupPages';
import { z } from 'zod';
import { saveGroupPicture, updateGroupPage } from '../../../services/browse';
import type { PictureSource } from '../../../services/pictures';

const pictureSchema = z.custom<PictureSource | null>();

export const pageFormSchema = groupPageInputSchema.extend({
  foundedYear: z
    .string()
    .transform((text) => (text.trim() === '' ? null : Number(text)))
    .pipe(groupPageInputSchema.shape.foundedYear),
  logo: pictureSchema,
  cover: pictureSchema,
});
export type PageFormValues = z.input<typeof pageFormSchema>;

export function toFormValues(page: GroupPage): PageFormValues {
  return {
    ...page,
    foundedYear: String(page.foundedYear ?? ''),
    logo: page.logoRef,
    cover: page.coverRef,
  };
}

/** The page as it would be after saving. A value that would be refused is left out. */
export function previewPage(page: GroupPage, values: PageFormValues): GroupPage {
  const { vacancies } = values;
  const noticeParts = page.vacantParts.filter(
    ({ part }) => !page.vacancies.includes(part) && !vacancies.includes(part),
  );
  return {
    ...page,
    ...values,
    foundedYear: pageFormSchema.shape.foundedYear.safeParse(values.foundedYear).data ?? null,
    website: pageFormSchema.shape.website.safeParse(values.website).data ?? '',
    vacantParts: [
      ...vacancies.map((part) => ({ part, key: part, isGuest: false, date: null })),
      ...noticeParts,
    ],
  };
}

/** Sends only what differs from `original`, so that another manager's edits to the rest survive. */
export async function savePage(
  original: GroupPage,
  { logo, cover, ...input }: z.output<typeof pageFormSchema>,
): Promise<void> {
  for (const kind of GROUP_PICTURE_KINDS) {
    const picture = { logo, cover }[kind];
    if (typeof picture !== 'string' && picture !== original[`${kind}Ref`]) {
      await saveGroupPicture(original.id, kind, picture);
    }
  }
  const changes = Object.entries(input).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(original[name as keyof GroupPageInput]),
  );
  await updateGroupPage(original.id, Object.fromEntries(changes));
}
