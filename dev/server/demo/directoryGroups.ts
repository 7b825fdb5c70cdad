import type { GroupPageInput } from '@ripieno/core/contracts/groupPages';
import type { GroupInput } from '@ripieno/core/contracts/groups';
import type { ProgrammePlan } from './programmes';

export interface DirectoryGroup {
  group: Pick<GroupInput, 'name' | 'type' | 'region' | 'intro'> & Partial<GroupInput>;
  page: Partial<GroupPageInput>;
  plan: ProgrammePlan;
  /** Scales the usual size of each section. */
  sizeFactor: number;
}

// Every group here is invented.
// prettier-ignore
export const DIRECTORY_GROUPS: DirectoryGroup[] = [
  {
    group: { name: 'Harbour Sinfonia', type: 'orchestra', region: 'Bristol',
      intro: 'A chamber orchestra that works in short, intense blocks. Many of us studied music and then did something else.' },
    page: { conductor: 'Ruth Okafor', foundedYear: 2009, rehearsalDays: ['monday'], rehearsalTime: '19:15', rehearsalVenue: 'Hotwells Methodist Hall',
      level: 'advanced', audition: 'required', fees: '£45 a term', website: 'https://harbour.example.org', vacancies: ['Oboe', 'Horn'] },
    plan: { style: 'symphonic', favourite: 'Dvořák', venue: 'St Mary’s on the Quay', yearCount: 5 },
    sizeFactor: 0.6,
  },
  {
    group: { name: 'Redland Concert Band', type: 'ensemble', partTemplate: 'concertBand', region: 'Bristol',
      intro: 'Wind band classics, film scores and a bandstand every July. If you haven’t played since school, you’ll be in good company.' },
    page: { conductor: 'Gareth Pugh', foundedYear: 1987, rehearsalDays: ['thursday'], rehearsalTime: '19:30', rehearsalVenue: 'Redland Green School',
      level: 'mixed', audition: 'none', fees: '£8 a month', vacancies: ['Oboe', 'Bassoon', 'Tuba'] },
    plan: { style: 'band', favourite: 'Holst', venue: 'Victoria Rooms', yearCount: 3 },
    sizeFactor: 0.9,
  },
  {
    group: { name: 'Bedminster Community Choir', type: 'choir', region: 'Bristol',
      intro: 'No audition and no need to read music: we learn with recordings, and stop for tea at half past eight.' },
    page: { conductor: 'Nia Campbell', foundedYear: 2015, rehearsalDays: ['wednesday'], rehearsalTime: '19:30', rehearsalVenue: 'North Street Hall',
      level: 'beginner', audition: 'none', fees: 'Pay what you can', vacancies: ['Tenor', 'Bass'] },
    plan: { style: 'choral', favourite: 'Rutter', venue: 'St Paul’s Church', yearCount: 4 },
    sizeFactor: 1.5,
  },
  {
    group: { name: 'Lansdown Strings', type: 'ensemble', region: 'Bath and North East Somerset',
      intro: 'A string orchestra led from the first desk. We swap seats every term, so everyone gets the tune.' },
    page: { town: 'Bath', foundedYear: 2003, rehearsalDays: ['tuesday'], rehearsalTime: '19:45', rehearsalVenue: 'St Stephen’s Centre',
      level: 'intermediate', audition: 'informal', fees: '£25 a term', vacancies: ['Viola', 'Double bass'] },
    plan: { style: 'strings', favourite: 'Elgar', venue: 'St Stephen’s Church', yearCount: 4 },
    sizeFactor: 0.5,
  },
  {
    group: { name: 'Limehouse Philharmonic', type: 'orchestra', region: 'London',
      intro: 'Ninety players from all over east London. We take on the pieces that need eight horns, and we go to the pub afterwards.' },
    page: { conductor: 'Tomasz Wiśniewski', foundedYear: 1972, rehearsalDays: ['wednesday'], rehearsalTime: '19:00', rehearsalVenue: 'Ropemakers’ Hall',
      level: 'advanced', audition: 'required', fees: '£180 a year', website: 'https://limehouse.example.org', vacancies: ['Violin II', 'Harp'] },
    plan: { style: 'symphonic', favourite: 'Mahler', venue: 'People’s Palace', yearCount: 8 },
    sizeFactor: 1.25,
  },
  {
    group: { name: 'Ancoats Choral Society', type: 'choir', region: 'Manchester',
      intro: 'Oratorio since the mills were running. Three big concerts a year, with orchestra and young professional soloists.' },
    page: { conductor: 'Margaret Ashworth', foundedYear: 1894, rehearsalDays: ['monday'], rehearsalTime: '19:30', rehearsalVenue: 'St Peter’s Hall',
      level: 'intermediate', audition: 'informal', fees: '£140 a year, free under 25', vacancies: ['Tenor'] },
    plan: { style: 'choral', favourite: 'Handel', venue: 'Cotton Exchange', yearCount: 8 },
    sizeFactor: 2,
  },
  {
    group: { name: 'Calder Valley Silver Band', type: 'ensemble', partTemplate: 'brassBand', region: 'Calderdale',
      intro: 'Whit Friday marches, carols in the square and one contest a year. We can lend you an instrument.' },
    page: { town: 'Hebden Bridge', conductor: 'Alan Sutcliffe', foundedYear: 1908, rehearsalDays: ['tuesday', 'friday'], rehearsalTime: '20:00',
      rehearsalVenue: 'The Bandroom', level: 'intermediate', audition: 'none', fees: '£2 a week', vacancies: ['Solo cornet', 'E♭ bass'] },
    plan: { style: 'band', favourite: 'Sparke', venue: 'Co-operative Hall', yearCount: 5 },
    sizeFactor: 0.8,
  },
  {
    group: { name: 'Cerddorfa Glan Taf', type: 'orchestra', region: 'Cardiff',
      intro: 'Croeso i bawb. A bilingual community orchestra for returners and late starters, from about Grade 4.' },
    page: { conductor: 'Siân Llewellyn', foundedYear: 2012, rehearsalDays: ['tuesday'], rehearsalTime: '19:00', rehearsalVenue: 'Neuadd Pontcanna',
      level: 'beginner', audition: 'none', fees: '£35 a term', vacancies: ['Oboe', 'Trombone', 'Viola'] },
    plan: { style: 'symphonic', favourite: 'Haydn', venue: 'Tabernacl', yearCount: 4 },
    sizeFactor: 0.65,
  },
  {
    group: { name: 'Leith Chamber Orchestra', type: 'orchestra', region: 'Edinburgh',
      intro: 'We play a lot of Nordic music, and tour the Highlands by minibus every other summer.' },
    page: { conductor: 'Eilidh Munro', foundedYear: 1991, rehearsalDays: ['sunday'], rehearsalTime: '18:00', rehearsalVenue: 'Pilrig Church Hall',
      level: 'advanced', audition: 'informal', fees: '£40 a concert', vacancies: ['Bassoon'] },
    plan: { style: 'symphonic', favourite: 'Sibelius', venue: 'Assembly Hall', yearCount: 6 },
    sizeFactor: 0.55,
  },
  {
    group: { name: 'Lagan Consort', type: 'choir', region: 'Belfast City',
      intro: 'Sixteen voices, mostly unaccompanied, mostly music from before 1700. Confident sight-reading is essential.' },
    page: { town: 'Belfast', conductor: 'Ciarán Doherty', foundedYear: 2018, rehearsalDays: ['thursday'], rehearsalTime: '19:45',
      rehearsalVenue: 'Rosemary Hall', level: 'advanced', audition: 'required', fees: '£60 a year', vacancies: ['Alto'] },
    plan: { style: 'choral', favourite: 'Byrd', venue: 'St Malachy’s', yearCount: 3 },
    sizeFactor: 0.4,
  },
  {
    group: { name: 'Wensum Light Orchestra', type: 'orchestra', region: 'Norfolk',
      intro: 'We’re resting while we look for a new conductor. Write to us if that could be you.' },
    page: { town: 'Norwich', foundedYear: 1964, rehearsalDays: ['friday'], level: 'mixed', audition: 'none' },
    plan: { style: 'symphonic', favourite: 'Schubert', venue: 'Corn Hall', yearCount: 5, dormantMonthCount: 14 },
    sizeFactor: 0.4,
  },
  {
    group: { name: '한강 시민 오케스트라', type: 'orchestra', region: 'Seoul', timeZone: 'Asia/Seoul', currency: 'KRW',
      intro: '직장인과 대학생이 함께하는 아마추어 오케스트라입니다. 말러 교향곡 전곡 연주를 목표로 매주 토요일에 연습합니다.' },
    page: { town: '서울 마포구', conductor: '박지훈', foundedYear: 2006, rehearsalDays: ['saturday'], rehearsalTime: '15:00', rehearsalVenue: '합정 연습실',
      level: 'intermediate', audition: 'informal', fees: '월 40,000원', vacancies: ['Viola', 'Horn'] },
    plan: { style: 'symphonic', favourite: 'Mahler', venue: '한강 아트홀', yearCount: 6, formatTitle: (index) => `제${index + 20}회 정기연주회` },
    sizeFactor: 1,
  },
  {
    group: { name: '多摩川市民交響楽団', type: 'orchestra', region: 'Tokyo', timeZone: 'Asia/Tokyo', currency: 'JPY',
      intro: '世田谷区で活動するアマチュアオーケストラです。ブラームスを中心に年三回の定期演奏会を開いています。見学歓迎。' },
    page: { town: '東京都世田谷区', conductor: '高橋美咲', foundedYear: 1983, rehearsalDays: ['sunday'], rehearsalTime: '13:30', rehearsalVenue: '多摩川地区会館',
      level: 'advanced', audition: 'required', fees: '月額3,000円', vacancies: ['Double bass'] },
    plan: { style: 'symphonic', favourite: 'Brahms', venue: '多摩川文化ホール', yearCount: 6, formatTitle: (index) => `第${index + 90}回定期演奏会` },
    sizeFactor: 1.1,
  },
];
