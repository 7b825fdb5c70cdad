import { createRequire } from 'node:module';

const { resolve: resolveModule } = createRequire(import.meta.url);

export type Typeface = 'regular' | 'semibold' | 'serif';

/** A substring that one font file covers. */
interface FontRun {
  text: string;
  fontPath: string;
}

const FONT_FILES = {
  regular: 'inter/400Regular/Inter_400Regular.ttf',
  semibold: 'inter/600SemiBold/Inter_600SemiBold.ttf',
  serif: 'fraunces/600SemiBold/Fraunces_600SemiBold.ttf',
  eastAsianRegular: 'noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
  eastAsianSemibold: 'noto-sans-kr/600SemiBold/NotoSansKR_600SemiBold.ttf',
};

// Inter covers Latin, Greek and Cyrillic, but has no accidentals. Fraunces covers Latin only.
const EAST_ASIAN_FONT_PATTERN = /[\p{sc=Hangul}\p{sc=Han}\u3000-\u30ff\uff00-\uffef\u2669-\u266f]/u;
const SERIF_FONT_PATTERN = /[\u0020-\u017e\u0218-\u021b\u1ea0-\u1ef9\u2013-\u2026]/u;

function selectFontFile(character: string, typeface: Typeface): string {
  if (EAST_ASIAN_FONT_PATTERN.test(character)) {
    return typeface === 'regular' ? FONT_FILES.eastAsianRegular : FONT_FILES.eastAsianSemibold;
  }
  if (typeface === 'serif' && !SERIF_FONT_PATTERN.test(character)) return FONT_FILES.semibold;
  return FONT_FILES[typeface];
}

/** Splits `text` by the font file that has its glyphs, because PDF has no font fallback. */
export function splitFontRuns(text: string, typeface: Typeface): FontRun[] {
  const runs: { text: string; fontFile: string }[] = [];
  for (const character of text.normalize('NFC')) {
    const fontFile = selectFontFile(character, typeface);
    const lastRun = runs.at(-1);
    if (lastRun?.fontFile === fontFile) lastRun.text += character;
    else runs.push({ text: character, fontFile });
  }
  return runs.map((run) => ({
    text: run.text,
    fontPath: resolveModule(`@expo-google-fonts/${run.fontFile}`),
  }));
}
