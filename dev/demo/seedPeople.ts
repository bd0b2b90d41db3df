import { insertOrganisation } from '@childcare/server/features/accounts/insertOrganisation.ts';
import { addYears } from 'date-fns/addYears';
import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'node:crypto';
import { DEMO_TIME_ZONE, type DemoContext } from './demoContext.ts';
import {
  DEMO_ADMIN_NAME,
  DEMO_CHILDREN,
  DEMO_EDUCATORS,
  DEMO_EMAILS,
  DEMO_LOGINS,
  DEMO_PASSWORD,
  DEMO_PHONES,
  DEMO_ROOMS,
  type DemoChild,
} from './demoPeople.ts';

const AVERAGE_MONTH_DAY_COUNT = 30.6;
const CENTRE = {
  name: 'Banksia Early Learning',
  type: 'centre',
  timeZone: DEMO_TIME_ZONE,
  phone: '02 5550 1234',
} as const;
const FAMILY_DAY_CARE = {
  name: 'Banksia Family Day Care',
  type: 'family_day_care',
  timeZone: DEMO_TIME_ZONE,
  phone: '02 5550 4321',
} as const;

function getContactDetails(name: string): { name: string; email: string; phone: string } {
  const localPart = name
    .normalize('NFD')
    .toLowerCase()
    .replace(' ', '.')
    .replace(/[^a-z.]/g, '');
  return {
    name,
    email: DEMO_EMAILS[name] ?? `${localPart}@example.com`,
    phone: DEMO_PHONES[name.length % DEMO_PHONES.length] ?? '',
  };
}

async function seedRooms(demo: DemoContext): Promise<void> {
  const api = demo.getApi(DEMO_ADMIN_NAME);
  const { services } = await api.getProfile({});
  const serviceIds = { centre: services[0]?.id ?? '', family_day_care: randomUUID() };
  await api.saveService({ serviceId: serviceIds.centre, ...CENTRE });
  await api.saveService({ serviceId: serviceIds.family_day_care, ...FAMILY_DAY_CARE });
  for (const [name, { service, capacity }] of Object.entries(DEMO_ROOMS)) {
    demo.setId(name, randomUUID());
    await api.saveRoom({ roomId: demo.getId(name), serviceId: serviceIds[service], name, capacity });
  }
}

async function seedChild(demo: DemoContext, roomName: string, child: DemoChild): Promise<void> {
  const api = demo.getApi(DEMO_ADMIN_NAME);
  const { preferredName = null, photoConsent = 'group', bookedWeekdays = [1, 2, 3, 4, 5], alertText = '' } = child;
  const [firstName = '', lastName = ''] = child.name.split(' ');
  const childId = randomUUID();
  const birthDate = lightFormat(subDays(demo.startedAt, child.ageInMonths * AVERAGE_MONTH_DAY_COUNT), 'yyyy-MM-dd');
  demo.setId(preferredName ?? firstName, childId);
  await api.saveChild({
    childId,
    roomId: demo.getId(roomName),
    firstName,
    lastName,
    preferredName,
    birthDate,
    photoConsent,
    bookedWeekdays,
    alertText,
    notes: '',
  });
  for (const name of child.guardians) {
    const { userId } = await api.inviteGuardian({ childId, restricted: false, ...getContactDetails(name) });
    demo.setId(name, userId);
  }
}

/** Marks every invite as accepted, with the admin's password and the enrolment form's consent. */
async function acceptInvites(demo: DemoContext, orgId: string): Promise<void> {
  const { database, now } = demo.getServerContext();
  await database.updateTable('appUser').set({ joinedAt: now }).where('orgId', '=', orgId).execute();
  await database
    .updateTable('account')
    .set({ passwordHash: database.selectFrom('account').select('passwordHash').where('email', '=', DEMO_LOGINS.admin) })
    .where('id', 'in', database.selectFrom('appUser').select('accountId').where('orgId', '=', orgId))
    .execute();
  await database
    .updateTable('guardianship')
    .from('child')
    .set((eb) => ({ photoConsent: eb.ref('child.photoConsent') }))
    .whereRef('child.id', '=', 'guardianship.childId')
    .where('child.orgId', '=', orgId)
    .execute();
}

export async function seedPeople(demo: DemoContext): Promise<void> {
  demo.setTime(demo.getWorkday(35), '09:00');
  const context = demo.getServerContext();
  const admin = await insertOrganisation(context, {
    name: DEMO_ADMIN_NAME,
    email: DEMO_LOGINS.admin,
    password: DEMO_PASSWORD,
    organisationName: CENTRE.name,
    serviceType: CENTRE.type,
    timeZone: DEMO_TIME_ZONE,
  });
  demo.setId(DEMO_ADMIN_NAME, admin.id);
  await context.database
    .updateTable('organisation')
    .set({ subscriptionStatus: 'active', subscriptionRenewsAt: addYears(demo.startedAt, 1) })
    .where('id', '=', admin.orgId)
    .execute();

  await seedRooms(demo);
  for (const [name, roomNames] of Object.entries(DEMO_EDUCATORS)) {
    const details = { role: 'educator', roomIds: roomNames.map(demo.getId), ...getContactDetails(name) } as const;
    demo.setId(name, (await demo.getApi(DEMO_ADMIN_NAME).inviteStaff(details)).userId);
  }
  for (const [roomName, children] of Object.entries(DEMO_CHILDREN)) {
    for (const child of children) {
      await seedChild(demo, roomName, child);
    }
  }
  await acceptInvites(demo, admin.orgId);
}
