export const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;
export const GROUP_LEVELS = ['beginner', 'intermediate', 'advanced', 'mixed'] as const;
export const AUDITION_POLICIES = ['none', 'informal', 'required'] as const;
