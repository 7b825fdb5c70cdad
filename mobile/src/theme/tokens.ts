import { fontFamilies } from './fonts';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { control: 14, card: 20, bar: 24, pill: 999 };

export const MIN_TARGET_SIZE = 44;
export const COLUMN_WIDTH = 680;
export const WIDE_COLUMN_WIDTH = 1240;
/** From this window width, a screen may show two panes. */
export const WIDE_BREAKPOINT = 800;
/** Titles grow less than body text with the system's text size, so that their words stay whole. */
export const MAX_TITLE_FONT_SCALE = 1.5;

export const textVariants = {
  display: { fontFamily: fontFamilies.serif, fontSize: 26, lineHeight: 32 },
  name: { fontFamily: fontFamilies.serif, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 23, lineHeight: 30, letterSpacing: -0.5 },
  subtitle: {
    fontFamily: fontFamilies.semibold,
    fontSize: 19,
    lineHeight: 25,
    letterSpacing: -0.2,
  },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  field: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12.5, lineHeight: 17 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;
export type TextVariant = keyof typeof textVariants;

export const gradients = {
  primary: ['#4F46E5', '#6D3FE0'],
  hero: ['#3730A3', '#7C3AED'],
  /** Keeps white text readable even on a white photo. */
  photoScrim: ['rgba(15, 18, 38, 0.5)', 'rgba(15, 18, 38, 0.62)'],
} as const;

/** `solid` is a fill under white text; `text` is readable on `tint`, on cards and on the backdrop. */
const lightTones = {
  accent: { solid: '#4F46E5', text: '#4338CA', tint: '#E0E7FF' },
  positive: { solid: '#15803D', text: '#166534', tint: '#DCFCE7' },
  warning: { solid: '#B45309', text: '#92400E', tint: '#FEF3C7' },
  negative: { solid: '#B91C1C', text: '#991B1B', tint: '#FEE2E2' },
  neutral: { solid: '#5B6B82', text: '#334155', tint: '#E2E8F0' },
  strings: { solid: '#4338CA', text: '#3730A3', tint: '#E0E7FF' },
  woodwind: { solid: '#0F766E', text: '#115E59', tint: '#D5EBE8' },
  brass: { solid: '#B45309', text: '#92400E', tint: '#F5E3D4' },
  percussion: { solid: '#BE185D', text: '#9D174D', tint: '#FCE7F3' },
  voice: { solid: '#7C3AED', text: '#5B21B6', tint: '#EDE9FE' },
  other: { solid: '#334155', text: '#334155', tint: '#E2E8F0' },
};
export type Tone = keyof typeof lightTones;

function createDarkTone(tone: Tone, text: string): (typeof lightTones)[Tone] {
  return { solid: lightTones[tone].solid, text, tint: `${text}24` };
}

export const lightTheme = {
  isDark: false,
  tones: lightTones,
  glows: { topRight: '#FDE1C2', left: '#C7D2FE', bottomRight: '#EBD5FB' },
  cardShadow: '0 8px 24px rgba(67, 56, 202, 0.08)',
  stage: {
    floor: '#FFFBF2',
    floorEdge: '#E0D2B4',
    fixture: '#EFE9DC',
    seatEdge: '#FFFBF2',
    selection: '#D97706',
  },
  colors: {
    backdrop: '#ECEEFE',
    card: 'rgba(255, 255, 255, 0.72)',
    cardEdge: 'rgba(255, 255, 255, 0.9)',
    track: 'rgba(255, 255, 255, 0.45)',
    bar: 'rgba(250, 249, 255, 0.86)',
    /** Opaque: sheets, dialogs and the selected segment. */
    surface: '#FFFFFF',
    field: '#FFFFFF',
    fieldEdge: '#8290A5',
    control: 'rgba(15, 23, 42, 0.06)',
    buttonEdge: 'rgba(67, 56, 202, 0.24)',
    divider: 'rgba(15, 23, 42, 0.09)',
    text: '#0F172A',
    secondaryText: '#475569',
    onSolid: '#FFFFFF',
    /** A control on a gradient. */
    heroControl: 'rgba(255, 255, 255, 0.14)',
    snackbar: '#1E293B',
    scrim: 'rgba(15, 18, 38, 0.55)',
  },
};
export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  isDark: true,
  tones: {
    accent: createDarkTone('accent', '#A5B4FC'),
    positive: createDarkTone('positive', '#86EFAC'),
    warning: createDarkTone('warning', '#FCD34D'),
    negative: createDarkTone('negative', '#FCA5A5'),
    neutral: createDarkTone('neutral', '#CBD5E1'),
    strings: createDarkTone('strings', '#A5B4FC'),
    woodwind: createDarkTone('woodwind', '#5EEAD4'),
    brass: createDarkTone('brass', '#FDBA74'),
    percussion: createDarkTone('percussion', '#F9A8D4'),
    voice: createDarkTone('voice', '#C4B5FD'),
    other: createDarkTone('other', '#CBD5E1'),
  },
  glows: { topRight: '#4A2F3C', left: '#272463', bottomRight: '#1D1840' },
  cardShadow: '0 8px 24px rgba(0, 0, 0, 0.18)',
  stage: {
    floor: '#191B31',
    floorEdge: '#454B73',
    fixture: '#2C3150',
    seatEdge: '#B4BDD0',
    selection: '#FCD34D',
  },
  colors: {
    ...lightTheme.colors,
    backdrop: '#0F1226',
    card: 'rgba(255, 255, 255, 0.07)',
    cardEdge: 'rgba(255, 255, 255, 0.11)',
    track: 'rgba(255, 255, 255, 0.05)',
    bar: 'rgba(30, 33, 56, 0.9)',
    surface: '#242842',
    field: '#1A1D36',
    fieldEdge: '#727C9B',
    control: 'rgba(255, 255, 255, 0.09)',
    buttonEdge: 'rgba(165, 180, 252, 0.3)',
    divider: 'rgba(255, 255, 255, 0.1)',
    text: '#F1F5F9',
    secondaryText: '#B4BDD0',
    snackbar: '#343A5C',
  },
};
