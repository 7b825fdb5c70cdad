export const PEN_COLORS = [
  { label: 'Black', value: '#0F172A', onDimmedPage: '#F1F5F9' },
  { label: 'Red', value: '#DC2626', onDimmedPage: '#F87171' },
  { label: 'Blue', value: '#2563EB', onDimmedPage: '#60A5FA' },
  { label: 'Green', value: '#15803D', onDimmedPage: '#4ADE80' },
] as const;

export const HIGHLIGHTER_COLORS = [
  { label: 'Yellow', value: '#FACC15' },
  { label: 'Pink', value: '#F472B6' },
  { label: 'Sky blue', value: '#38BDF8' },
  { label: 'Lime', value: '#84CC16' },
] as const;

export const PAGE_COLORS = { paper: '#FFFFFF', dimmedPaper: '#000000' };

/** A dark pen colour gets a light counterpart, so that it shows on the dimmed page. */
export function getDisplayColor(color: string, isDimmed: boolean): string {
  const penColor = isDimmed ? PEN_COLORS.find(({ value }) => value === color) : undefined;
  return penColor?.onDimmedPage ?? color;
}
