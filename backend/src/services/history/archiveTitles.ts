const TRAILING_ARTICLE = /^([^,:(]+), (THE|AN?|LES?|LA|IL|EL|DER|DIE|DAS|EIN|L')(?=$|[,:]| [([])/;
const UPPER_CASE_WORD = /^([IVX]+|BWV|HWV|WWV|TWV|WAB|RV|KV|BB|FP)$/;
const MINOR_WORD =
  /(?<=[\p{L}\d] )(A(?! Flat| Major| Minor)|An|And|At|By|For|From|In|Of|On|Or|The|To|With|De|Di|Du|Et|Und)(?= )/gu;
const KEY_WORDS = /(?<=\b[A-G])([ -](Flat|Sharp|Major|Minor))+\b/g;

/** Rewrites an archive's "BARD, THE, OP. 64" as "The Bard, Op. 64". Mixed-case titles are kept. */
export function formatArchiveTitle(title: string): string {
  if (/\p{Ll}/u.test(title.replace(/\([^()]*\)/g, ''))) return title;
  return title
    .replace(TRAILING_ARTICLE, '$2 $1')
    .replace(/^L' /, "L'")
    .replace(/\p{Lu}{2,}/gu, (word) =>
      UPPER_CASE_WORD.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
    )
    .replace(/['’](S|T|Ll)\b|\d\p{L}+/gu, (ending) => ending.toLowerCase())
    .replace(MINOR_WORD, (word) => word.toLowerCase())
    .replace(KEY_WORDS, (words) => words.toLowerCase());
}
