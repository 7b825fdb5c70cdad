export const PART_TEMPLATE_IDS = [
  'orchestra',
  'choir',
  'strings',
  'concertBand',
  'brassBand',
  'windQuintet',
  'empty',
] as const;
export type PartTemplateId = (typeof PART_TEMPLATE_IDS)[number];

export const DEFAULT_PART_TEMPLATES = {
  orchestra: 'orchestra',
  choir: 'choir',
  ensemble: 'strings',
} as const;

const STRING_PARTS = ['Violin I', 'Violin II', 'Viola', 'Cello', 'Double bass'];

// prettier-ignore
const PARTS_BY_TEMPLATE: Record<PartTemplateId, string[]> = {
  orchestra: [
    'Flute', 'Oboe', 'Clarinet', 'Bassoon', 'Horn', 'Trumpet', 'Trombone', 'Tuba',
    'Timpani', 'Percussion', 'Harp', 'Keyboard', ...STRING_PARTS,
  ],
  choir: ['Soprano', 'Alto', 'Tenor', 'Bass', 'Accompanist'],
  strings: STRING_PARTS,
  concertBand: [
    'Flute', 'Oboe', 'Bassoon', 'Clarinet', 'Bass clarinet', 'Alto saxophone', 'Tenor saxophone',
    'Baritone saxophone', 'Cornet', 'Trumpet', 'Horn', 'Trombone', 'Euphonium', 'Tuba',
    'Double bass', 'Timpani', 'Percussion',
  ],
  brassBand: [
    'Soprano cornet', 'Solo cornet', 'Repiano cornet', 'Second cornet', 'Third cornet',
    'Flugelhorn', 'Tenor horn', 'Baritone', 'Trombone', 'Bass trombone', 'Euphonium',
    'E♭ bass', 'B♭ bass', 'Percussion',
  ],
  windQuintet: ['Flute', 'Oboe', 'Clarinet', 'Horn', 'Bassoon'],
  empty: [],
};

/** The part names that a new group starts with, in score order. */
export function listTemplateParts(templateId: PartTemplateId): string[] {
  return ['Conductor', ...PARTS_BY_TEMPLATE[templateId]];
}
