import { ADMIN_ROLES, PARENT_ROLES, STAFF_ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { RosterImportScreen } from '../roster/RosterImportScreen';
import { ChildFormScreen } from './ChildFormScreen';
import { ChildScreen } from './ChildScreen';
import { InviteGuardianScreen } from './InviteGuardianScreen';
import { InviteStaffScreen } from './InviteStaffScreen';
import { MoveChildrenScreen } from './MoveChildrenScreen';
import { PeopleScreen } from './PeopleScreen';
import { PersonFormScreen } from './PersonFormScreen';
import { PersonScreen } from './PersonScreen';
import { PhotoConsentScreen } from './PhotoConsentScreen';

export const peopleScreens = {
  People: { component: PeopleScreen, path: 'people', roles: STAFF_ROLES },
  Child: { component: ChildScreen, path: 'children/:childId', roles: STAFF_ROLES },
  ChildForm: { component: ChildFormScreen, path: 'child-details', roles: ADMIN_ROLES },
  InviteGuardian: { component: InviteGuardianScreen, path: 'children/:childId/invite', roles: ADMIN_ROLES },
  InviteStaff: { component: InviteStaffScreen, path: 'invite-staff', roles: ADMIN_ROLES },
  MoveChildren: { component: MoveChildrenScreen, path: 'move-children', roles: ADMIN_ROLES },
  RosterImport: { component: RosterImportScreen, path: 'import-roster', roles: ADMIN_ROLES },
  Person: { component: PersonScreen, path: 'people/:userId', roles: STAFF_ROLES },
  PersonForm: { component: PersonFormScreen, path: 'people/:userId/edit', roles: ADMIN_ROLES },
  PhotoConsent: { component: PhotoConsentScreen, path: 'photo-consent', roles: PARENT_ROLES },
} satisfies ScreenTable;
