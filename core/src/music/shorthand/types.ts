import type { InstrumentFamily, InstrumentId } from '../instruments';

export interface NamedInstrument {
  /** Null for an instrument that the instrument table lacks. */
  instrument: InstrumentId | null;
  name: string;
  family: InstrumentFamily;
}

/** One player. */
export interface ParsedChair extends NamedInstrument {
  /** The names of the further instruments that this player takes. */
  doublings: string[];
  /** 1 or 2 for a violin. */
  partNumber?: number;
}

/** The number of lines that each voice divides into. It says nothing of the number of singers. */
export type Voicing = Record<'S' | 'A' | 'T' | 'B', number>;

export interface ParsedInstrumentation {
  /** Every player whom the text counts. Sections with no printed size have none here. */
  chairs: ParsedChair[];
  /** Null for none; the figures are players of Violin I, Violin II, Viola, Cello and Double bass. */
  strings: number[] | 'unspecified' | null;
  choirs: Voicing[];
  /** The voices and instruments marked as solo. They take no chair. */
  soloists: string[];
  /** Sentences for the user about what was unreadable, ambiguous or contradictory. */
  warnings: string[];
}

export type WarningHandler = (message: string) => void;

export interface Note {
  text: string;
  isSquare: boolean;
}

interface TokenBase {
  /** As printed, with its notes. */
  text: string;
  /** The class of what precedes the token: one of `-:;|/+,.`, a space, or empty. */
  separator: string;
  /** The bracketed groups that follow the token. */
  notes: Note[];
}

/** A number whose position says which instrument it counts. */
export interface FigureToken extends TokenBase {
  kind: 'figure';
  digits: string;
  /** The 1 of `3d1`. */
  doublingCount: number;
  /** The 1 of `2+1`. */
  extraCount: number;
}

export interface InstrumentToken extends TokenBase {
  kind: 'instrument';
  count: number | null;
  instrument: NamedInstrument;
  isPlural: boolean;
}

interface WordToken extends TokenBase {
  kind: 'strings' | 'unknown';
}

export type Token = FigureToken | InstrumentToken | WordToken;
