import { boolean, object, string } from 'yup';
import {
  booleanField,
  cursorField,
  emptySchema,
  enumField,
  idField,
  idListField,
  listField,
  pageField,
stringField,
} from '../api/fields.ts';
import { ADMIN_ROLES, PARENT_ROLES, ROLES, STAFF_ROLES, type RouteTable } from '../api/route.ts';
import { childDetailsSchema, childSchema, PHOTO_CONSENTS, roomMoveSchema } from './child.ts';
import {
  contactDetailsSchema,
  guardianInviteSchema,
  guardianSchema,
  personSchema,
  staffInviteSchema,
} from './person.ts';

const childIdSchema = object({ childId: idField() });
const userIdSchema = object({ userId: idField() });
const peopleFilterSchema = object({
  search: string().max(100).optional(),
  roomId: idField().optional(),
  archived: boolean().optional(),
  direction: enumField(['asc', 'desc']).optional(),
  cursor: cursorField(),
});
const photoSubjectSchema = object({ subjectType: enumField(['child', 'person']), subjectId: idField() });

export const peopleRoutes = {
  listRoomChildren: {
    summary: 'List the unarchived children of a room',
    method: 'GET',
    path: '/rooms/:roomId/children',
    roles: STAFF_ROLES,
    input: object({ roomId: idField() }),
    output: object({ children: listField(childSchema) }),
  },
  listChildren: {
    summary: 'Search the children that the caller may see',
    method: 'GET',
    path: '/children',
    roles: STAFF_ROLES,
    input: peopleFilterSchema.shape({ sort: enumField(['firstName', 'lastName', 'birthDate']).optional() }),
    output: pageField(childSchema),
  },
  getChild: {
    summary: 'Get a child with their guardians',
    method: 'GET',
    path: '/children/:childId',
    roles: STAFF_ROLES,
    input: childIdSchema,
    output: object({ child: childSchema, guardians: listField(guardianSchema) }),
  },
  saveChild: {
    summary: 'Create or update a child',
    method: 'PUT',
    path: '/children/:childId',
    roles: ADMIN_ROLES,
    input: childDetailsSchema.concat(childIdSchema),
    output: emptySchema,
  },
  moveChildren: {
    summary: 'Move children to a room', method: 'POST', path: '/rooms/:roomId/children', roles: ADMIN_ROLES, input: roomMoveSchema, output: emptySchema },
  setProfilePhoto: {
    summary: 'Upload the profile photo of a child or a person', method: 'PUT', path: '/profile-photos/:subjectType/:subjectId', roles: ADMIN_ROLES, isUpload: true, input: photoSubjectSchema, output: emptySchema },
  removeProfilePhoto: {
    summary: 'Remove the profile photo of a child or a person', method: 'DELETE', path: '/profile-photos/:subjectType/:subjectId', roles: ADMIN_ROLES, ignoresSubscription: true, input: photoSubjectSchema, output: emptySchema },
  getProfilePhoto: {
    summary: 'Get a profile photo as a data URI', method: 'GET', path: '/profile-photos/:photoId', roles: ROLES, input: object({ photoId: idField() }), output: object({ dataUri: stringField() }) },
  setChildArchived: {
    summary: 'Archive or restore a child',
    method: 'PUT',
    path: '/children/:childId/archived',
    roles: ADMIN_ROLES,
    ignoresSubscription: true,
    input: childIdSchema.shape({ archived: booleanField() }),
    output: emptySchema,
  },
  setPhotoConsent: {
    summary: 'Record the calling guardian’s photo consent for their child',
    method: 'PUT',
    path: '/children/:childId/photo-consent',
    roles: PARENT_ROLES,
    ignoresSubscription: true,
    input: childIdSchema.shape({ photoConsent: enumField(PHOTO_CONSENTS) }),
    output: emptySchema,
  },
  inviteGuardian: {
    summary: 'Link a guardian to a child, and e-mail an invite if they have not joined',
    method: 'POST',
    path: '/children/:childId/guardians',
    roles: ADMIN_ROLES,
    input: guardianInviteSchema.concat(childIdSchema),
    output: userIdSchema,
  },
  setGuardianRestricted: {
    summary: 'Restrict a guardian, or lift the restriction',
    method: 'PUT',
    path: '/children/:childId/guardians/:userId',
    roles: ADMIN_ROLES,
    ignoresSubscription: true,
    input: childIdSchema.concat(userIdSchema).shape({ restricted: booleanField() }),
    output: emptySchema,
  },
  removeGuardian: {
    summary: 'Unlink a guardian from a child',
    method: 'DELETE',
    path: '/children/:childId/guardians/:userId',
    roles: ADMIN_ROLES,
    ignoresSubscription: true,
    input: childIdSchema.concat(userIdSchema),
    output: emptySchema,
  },
  listPeople: {
    summary: 'Search the staff or the parents that the caller may see, by name',
    method: 'GET',
    path: '/people',
    roles: STAFF_ROLES,
    input: peopleFilterSchema.shape({ group: enumField(['staff', 'parents']) }),
    output: pageField(personSchema),
  },
  getPerson: {
    summary: 'Get a staff member or a parent',
    method: 'GET',
    path: '/people/:userId',
    roles: STAFF_ROLES,
    input: userIdSchema,
    output: personSchema,
  },
  inviteStaff: {
    summary: 'Add an educator or an admin, and e-mail an invite',
    method: 'POST',
    path: '/staff',
    roles: ADMIN_ROLES,
    input: staffInviteSchema,
    output: userIdSchema,
  },
  updatePerson: {
    summary: 'Change a person’s name and phone number',
    method: 'PUT',
    path: '/people/:userId',
    roles: ADMIN_ROLES,
    input: contactDetailsSchema.concat(userIdSchema),
    output: emptySchema,
  },
  setEducatorRooms: {
    summary: 'Replace an educator’s rooms',
    method: 'PUT',
    path: '/people/:userId/rooms',
    roles: ADMIN_ROLES,
    ignoresSubscription: true,
    input: userIdSchema.shape({ roomIds: idListField(200) }),
    output: emptySchema,
  },
  setPersonArchived: {
    summary: 'Archive or restore a person. Archiving ends their sessions and revokes their invite',
    method: 'PUT',
    path: '/people/:userId/archived',
    roles: ADMIN_ROLES,
    ignoresSubscription: true,
    input: userIdSchema.shape({ archived: booleanField() }),
    output: emptySchema,
  },
  resendInvite: {
    summary: 'E-mail a new invite code, which replaces the earlier one',
    method: 'POST',
    path: '/people/:userId/invite',
    roles: ADMIN_ROLES,
    input: userIdSchema,
    output: emptySchema,
  },
} as const satisfies RouteTable;
