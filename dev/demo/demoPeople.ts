import type { PhotoConsent } from '@childcare/core/people/child.ts';

// Everyone here is invented. The phone numbers are in the range that Australia reserves for fiction.

export const DEMO_PASSWORD = 'childcare-demo';
export const DEMO_LOGINS = {
  admin: 'admin@example.com',
  educator: 'educator@example.com',
  parent: 'parent@example.com',
};

export const DEMO_ROOMS = {
  Joeys: { service: 'centre', capacity: 12 },
  Possums: { service: 'centre', capacity: 16 },
  Wombats: { service: 'centre', capacity: 22 },
  'Grace’s place': { service: 'family_day_care', capacity: 7 },
} as const;

export type DemoRoomName = keyof typeof DEMO_ROOMS;

export const DEMO_ADMIN_NAME = 'Helen Park';

export const DEMO_EDUCATORS: Record<string, DemoRoomName[]> = {
  'Priya Nair': ['Possums', 'Wombats'],
  'Tom Becker': ['Possums'],
  'Mele Fonua': ['Joeys'],
  'Daniel Okafor': ['Wombats'],
  'Grace Liu': ['Grace’s place'],
};

export const DEMO_EMAILS: Record<string, string> = {
  'Priya Nair': DEMO_LOGINS.educator,
  'Sam Walker': DEMO_LOGINS.parent,
};

export interface DemoChild {
  name: string;
  ageInMonths: number;
  guardians: string[];
  preferredName?: string;
  photoConsent?: PhotoConsent;
  bookedWeekdays?: number[];
  alertText?: string;
}

export const DEMO_CHILDREN: Record<DemoRoomName, DemoChild[]> = {
  Possums: [
    { name: 'Mia Walker', ageInMonths: 44, guardians: ['Sam Walker', 'Jess Walker'] },
    { name: 'Noah Chen', ageInMonths: 42, guardians: ['Wei Chen'], photoConsent: 'own_family' },
    { name: 'Aarav Shah', ageInMonths: 40, guardians: ['Nisha Shah'] },
    {
      name: 'Evelyn Moore',
      preferredName: 'Evie',
      ageInMonths: 38,
      guardians: ['Dan Moore'],
      alertText: 'Peanut allergy. Her EpiPen is in the red bag.',
    },
    { name: 'Isla Reid', ageInMonths: 45, guardians: ['Fiona Reid'], bookedWeekdays: [1, 2, 3] },
    { name: 'Jack Doyle', ageInMonths: 41, guardians: ['Ciara Doyle'] },
    { name: 'Leo Costa', ageInMonths: 37, guardians: ['Marco Costa'] },
    { name: 'Linh Trần', ageInMonths: 43, guardians: ['Hương Trần'] },
    { name: 'Omar Aziz', ageInMonths: 39, guardians: ['Layla Aziz'] },
    { name: 'Ruby Hughes', ageInMonths: 46, guardians: ['Kate Hughes'], photoConsent: 'none' },
    { name: 'Tama Parata', ageInMonths: 44, guardians: ['Hine Parata'], bookedWeekdays: [1, 3, 4, 5] },
    { name: 'Zara Khan', ageInMonths: 42, guardians: ['Imran Khan'] },
  ],
  Joeys: [
    { name: 'Lachlan Walker', preferredName: 'Lachie', ageInMonths: 17, guardians: ['Sam Walker', 'Jess Walker'] },
    { name: 'Finn O’Brien', ageInMonths: 19, guardians: ['Erin O’Brien'] },
    {
      name: 'Amara Diallo',
      ageInMonths: 14,
      guardians: ['Awa Diallo'],
      alertText: 'No dairy. Her formula is labelled in the fridge.',
    },
    { name: 'Hugo Petit', ageInMonths: 21, guardians: ['Camille Petit'], bookedWeekdays: [2, 3, 4] },
    { name: 'Sana Aziz', ageInMonths: 12, guardians: ['Layla Aziz'], photoConsent: 'own_family' },
    { name: 'Yindi Williams', ageInMonths: 20, guardians: ['Kirra Williams'] },
  ],
  Wombats: [
    { name: 'Zoë O’Brien', ageInMonths: 57, guardians: ['Erin O’Brien'] },
    { name: 'Min-jun Kim', ageInMonths: 55, guardians: ['Soo-jin Kim'] },
    { name: 'Harpreet Singh', ageInMonths: 58, guardians: ['Gurdeep Singh'] },
    {
      name: 'Will Thompson',
      ageInMonths: 53,
      guardians: ['Beth Thompson'],
      alertText: 'Only Beth or Grandpa Ken may collect.',
    },
    { name: 'Summer Jones', ageInMonths: 56, guardians: ['Alex Jones'], photoConsent: 'own_family' },
    { name: 'Mateo Álvarez', ageInMonths: 54, guardians: ['Lucía Álvarez'] },
    {
      name: 'Anastasia Papadopoulos-Whitfield',
      preferredName: 'Tasia',
      ageInMonths: 59,
      guardians: ['Eleni Papadopoulos'],
    },
    { name: 'Māia Ngata', ageInMonths: 52, guardians: ['Rewi Ngata'] },
  ],
  'Grace’s place': [
    { name: 'Archie Bell', ageInMonths: 31, guardians: ['Holly Bell'] },
    { name: 'Poppy Bell', ageInMonths: 50, guardians: ['Holly Bell'] },
    { name: 'Yusuf Demir', ageInMonths: 35, guardians: ['Elif Demir'] },
    { name: 'Chloe Nguyễn', ageInMonths: 27, guardians: ['Lan Nguyễn'] },
  ],
};

export const DEMO_PHONES = [
  '0491 570 156',
  '0491 570 157',
  '0491 570 158',
  '0491 570 159',
  '0491 570 110',
  '0491 570 313',
];
