export const DEMO_LOGINS = {
  manager: {
    email: 'manager@example.org',
    description: 'Helen Ward manages the orchestra and the quintet',
    profile: { displayName: 'Helen Ward', instrument: 'Clarinet', part: 'Clarinet' },
  },
  member: {
    email: 'member@example.org',
    description: 'Mina Kim plays in the orchestra and sings in the choir',
    profile: { displayName: 'Mina Kim', instrument: 'Violin', part: 'Violin II' },
  },
  visitor: {
    email: 'visitor@example.org',
    description: 'Omar Haddad is an oboist with no group yet',
    profile: { displayName: 'Omar Haddad', instrument: 'Oboe', part: 'Oboe' },
  },
};
