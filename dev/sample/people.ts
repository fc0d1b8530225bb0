export const PASSWORD = 'lamp-to-my-feet';
/** The app shows a code in two halves, so each half reads by itself. */
export const INVITE_CODE = 'PRAY7777';

export function emailOf(name: string) {
  return `${name
    .normalize('NFD')
    .replace(/\p{M}| .*/gu, '')
    .toLowerCase()}@example.org`;
}

export const TEST_LOGINS = [
  { name: 'Ruth Adeyemi', about: 'a learner, part of the way through a video' },
  { name: 'Grace Mensah', about: 'admin of Riverside Chapel, and a learner at Hillside' },
  { name: 'Samuel Park', about: 'leader of one small group' },
  { name: 'Peter Kamau', about: 'admin of Hillside Fellowship' },
].map((login) => ({ ...login, email: emailOf(login.name) }));

/** Both times are in days ago. Lessons are counted along the church's courses, in their order. */
export type Story = [name: string, joined: number, lessonsDone: number, lastActive: number];

/** The first in each group leads it. */
export const GROUPS: Record<string, Story[]> = {
  'Tuesday at the Parks’': [
    ['Samuel Park', 86, 19, 2],
    ['Daniel Okoro', 80, 6, 23],
    ['Hannah Whitfield', 84, 15, 9],
    ['Mei Lin Chen', 71, 10, 1],
    ['Tomás Herrera', 66, 2, 41],
    ['Abigail Stone', 58, 12, 4],
    ['Joseph Banda', 45, 7, 3],
    ['Leah Goldsmith', 33, 6, 0.3],
    ['Oliver Grant', 26, 1, 18],
    ['Priya Nair', 12, 3, 0.2],
  ],
  'Thursday mornings': [
    ['Margaret Ellis', 87, 20, 12],
    ['Walter Higgins', 83, 3, 52],
    ['Esther Nwosu', 82, 17, 6],
    ['Seán O’Brien', 77, 9, 16],
    ['Dorothy Clarke', 75, 12, 29],
    ['Amir Hosseini', 54, 11, 1],
    ['Beatriz Almeida', 49, 9, 5],
    ['Frank Holloway', 38, 0, 0],
    ['Nadia Haddad', 24, 6, 2],
  ],
  'Students and twenties': [
    ['Caleb Wright', 85, 18, 3],
    ['Zoë Campbell', 69, 14, 0.5],
    ['Minjun Kim', 62, 12, 8],
    ['Isaac Boateng', 60, 1, 47],
    ['Chloe Bennett', 44, 10, 2],
    ['Oleksandr Koval', 40, 7, 6],
    ['Jasmine Reid', 35, 2, 15],
    ['Ethan Marsh', 19, 4, 1],
    ['Sofia Rossi', 17, 6, 0.1],
    ['Kwame Asante', 8, 2, 4],
  ],
};

export const IN_NO_GROUP: Story[] = [
  ['Naomi Fraser', 79, 13, 7],
  ['George Papadakis', 73, 1, 64],
  ['Lydia Tesfaye', 51, 12, 10],
  ['Marcus Bell', 42, 3, 27],
  ['Yuki Tanaka', 30, 7, 3],
  ['Rebecca Shaw', 21, 0, 0],
  ['Andrzej Nowak', 15, 4, 5],
  ['Imogen Price', 5, 1, 1],
  ['Victor Mwale', 2, 0, 0],
];

export const HILLSIDE: Story[] = [
  ['Wanjiru Njoroge', 78, 7, 20],
  ['Brian Otieno', 64, 5, 11],
  ['Faith Achieng', 50, 6, 2],
  ['Moses Kiprop', 37, 1, 30],
  ['Amani Mwangi', 20, 4, 1],
];

/** By whom they are about. Times are in days ago, so a negative one is still to come. */
export const FOLLOW_UPS: Record<string, { daysAgo: number; note: string; checkAgain?: number }[]> = {
  'Daniel Okoro': [
    {
      daysAgo: 44,
      note: 'Coffee after the service. Thinking about baptism, and wants to talk to his parents first.',
    },
    { daysAgo: 8, note: 'On night shifts just now. Asked me to ring again next week.', checkAgain: 1 },
  ],
  'Walter Higgins': [
    { daysAgo: 30, note: 'Finds the text small on his phone. Margaret will show him the size setting.' },
    { daysAgo: 4, note: 'Visited. He would rather do the lessons with the Thursday group.', checkAgain: -10 },
  ],
  'Isaac Boateng': [{ daysAgo: 6, note: 'Exams end on Friday. Sent a good-luck message.', checkAgain: -5 }],
  'George Papadakis': [{ daysAgo: 20, note: 'Left a voicemail to say that we miss him.' }],
  'Joseph Banda': [{ daysAgo: 12, note: 'Needed a lift on Tuesdays. Hannah is picking him up.' }],
};
