import type { peopleRoutes } from '@childcare/core/people/routes.ts';
import type { Handlers } from '../../http/handler.ts';
import { inviteGuardian, inviteStaff, resendInvite } from './invitePeople.ts';
import { getProfilePhoto, removeProfilePhoto, setProfilePhoto } from './profilePhotos.ts';
import { getChild, listChildren, listRoomChildren } from './readChildren.ts';
import { getPerson, listPeople } from './readPeople.ts';
import { moveChildren, saveChild, setChildArchived, setPhotoConsent } from './writeChildren.ts';
import {
  removeGuardian,
  setEducatorRooms,
  setGuardianRestricted,
  setPersonArchived,
  updatePerson,
} from './writePeople.ts';

export const peopleHandlers: Handlers<typeof peopleRoutes> = {
  getChild,
  getPerson,
  getProfilePhoto,
  inviteGuardian,
  inviteStaff,
  listChildren,
  listPeople,
  listRoomChildren,
  moveChildren,
  removeGuardian,
  removeProfilePhoto,
  resendInvite,
  saveChild,
  setChildArchived,
  setEducatorRooms,
  setGuardianRestricted,
  setPersonArchived,
  setPhotoConsent,
  setProfilePhoto,
  updatePerson,
};
