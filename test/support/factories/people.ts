// Factories also load inside the phone preset, so they import no server module and reach it through `server`.
import { randomUUID } from 'node:crypto';

export const TEST_PASSWORD = 'correct horse battery';

export function insertRow(server, table, values) {
  return server.database.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();
}

export function updateRow(server, table, id, values) {
  return server.database.updateTable(table).set(values).where('id', '=', id).execute();
}

async function createUser(server, { orgId, role, name, ...values }) {
  const email = `${role}-${randomUUID()}@example.com`;
  const account = await insertRow(server, 'account', { id: randomUUID(), email, passwordHash: server.passwordHash });
  const user = { id: randomUUID(), orgId, accountId: account.id, role, name, joinedAt: server.getNow(), ...values };
  return { ...(await insertRow(server, 'appUser', user)), email };
}

/** An organisation with one service, one admin and no rooms. */
export async function createOrganisation(server, values = {}) {
  const now = server.getNow();
  const organisation = await insertRow(server, 'organisation', {
    id: randomUUID(),
    name: 'Banksia Early Learning',
    subscriptionStatus: 'active',
    subscriptionRenewsAt: now,
    createdAt: now,
    ...values,
  });
  const orgId = organisation.id;
  const service = await insertRow(server, 'service', {
    id: randomUUID(),
    orgId,
    name: organisation.name,
    type: 'centre',
    timeZone: 'Australia/Sydney',
  });
  return { organisation, service, admin: await createUser(server, { orgId, role: 'admin', name: 'Helen Park' }) };
}

export function createRoom(server, { service, ...values }) {
  const room = { id: randomUUID(), orgId: service.orgId, serviceId: service.id, name: 'Possums', capacity: 20 };
  return insertRow(server, 'room', { ...room, ...values });
}

export function createChild(server, { room, ...values }) {
  const child = { id: randomUUID(), orgId: room.orgId, roomId: room.id, birthDate: '2023-07-01' };
  return insertRow(server, 'child', { ...child, firstName: 'Mia', lastName: 'Walker', ...values });
}

export async function createEducator(server, { rooms, ...values }) {
  const { orgId } = rooms[0];
  const educator = await createUser(server, { orgId, role: 'educator', name: 'Priya Nair', ...values });
  for (const room of rooms) {
    await insertRow(server, 'educatorRoom', { orgId, educatorId: educator.id, roomId: room.id });
  }
  return educator;
}

/** `guardianship` overrides columns of each guardianship row. */
export async function createParent(server, { children, orgId = children[0].orgId, guardianship = {}, ...values }) {
  const parent = await createUser(server, { orgId, role: 'parent', name: 'Sam Walker', ...values });
  for (const child of children) {
    await insertRow(server, 'guardianship', { orgId, parentId: parent.id, childId: child.id, ...guardianship });
  }
  return parent;
}

/** One room with its educator. `parent` is the guardian of Mia (`ownChild`), `otherParent` of Noah (`otherChild`). */
export async function createTwoFamilies(server, organisationValues = {}) {
  const { organisation, service, admin } = await createOrganisation(server, organisationValues);
  const room = await createRoom(server, { service });
  const educator = await createEducator(server, { rooms: [room] });
  const ownChild = await createChild(server, { room });
  const otherChild = await createChild(server, { room, firstName: 'Noah', lastName: 'Chen' });
  const parent = await createParent(server, { children: [ownChild] });
  const otherParent = await createParent(server, { children: [otherChild], name: 'Wei Chen' });
  return { organisation, service, admin, room, educator, ownChild, otherChild, parent, otherParent };
}

/** The input of `saveChild`. */
export function buildChildInput({ room, ...values }) {
  const name = { firstName: 'Mia', lastName: 'Walker', preferredName: null };
  const details = {
    birthDate: '2023-07-01',
    photoConsent: 'own_family',
    bookedWeekdays: [1, 2],
    alertText: '',
    notes: '',
  };
  return { childId: randomUUID(), roomId: room.id, ...name, ...details, ...values };
}
