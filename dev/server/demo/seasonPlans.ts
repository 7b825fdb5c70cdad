import type { Venue } from '@ripieno/core/contracts/events';
import type { Day } from 'date-fns';
import type { DemoGroupKey } from './groups';

export interface SeasonPlan {
  rehearsal: Venue & { title: string; weekday: Day; start: string; end: string };
  /** A null catalogue query is a break. */
  plan: [time: string, workQuery: string | null, note?: string][];
  concert: Venue & { title: string; weeksAhead: number };
}

export const VENUES = {
  hall: { venue: 'St Anne’s Hall', address: 'Salisbury Road, Bristol' },
  school: { venue: 'Mill Lane School', address: 'Mill Lane, Bristol' },
  church: { venue: 'Christ Church', address: 'Clifton Park, Bristol' },
  townHall: { venue: 'Town Hall', address: 'College Green, Bristol' },
  concertHall: { venue: 'St George’s', address: 'Great George Street, Bristol' },
  library: { venue: 'Central Library', address: 'Deanery Road, Bristol' },
};

export const SEASON_PLANS: Record<DemoGroupKey, SeasonPlan> = {
  orchestra: {
    rehearsal: {
      ...VENUES.hall,
      title: 'Tutti rehearsal',
      weekday: 2,
      start: '19:30',
      end: '21:45',
    },
    plan: [
      ['19:30', 'dvorak new world', 'Movements I and II'],
      ['20:30', null],
      ['20:45', 'beethoven coriolan', 'From bar 52'],
      ['21:15', 'mozart k525', 'Strings only'],
    ],
    concert: { ...VENUES.townHall, title: 'Vienna to the New World', weeksAhead: 7 },
  },
  choir: {
    rehearsal: {
      ...VENUES.church,
      title: 'Choir practice',
      weekday: 4,
      start: '19:15',
      end: '21:00',
    },
    plan: [
      ['19:15', 'mozart k618'],
      ['19:40', 'tallis if ye love me', 'From memory'],
      ['20:05', null],
      ['20:15', 'faure requiem', 'Sanctus and Agnus Dei'],
    ],
    concert: { ...VENUES.concertHall, title: 'Music by Candlelight', weeksAhead: 5 },
  },
  quintet: {
    rehearsal: {
      ...VENUES.school,
      title: 'Quintet morning',
      weekday: 0,
      start: '10:00',
      end: '12:00',
    },
    plan: [
      ['10:00', 'haydn divertimento 46'],
      ['11:00', 'danzi 56 1', 'Finale'],
    ],
    concert: { ...VENUES.library, title: 'Winds in the Library', weeksAhead: 3 },
  },
};
