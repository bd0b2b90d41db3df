import { ROLES, STAFF_ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { AssignmentScreen } from './answering/AssignmentScreen';
import { FormBuilderScreen } from './builder/FormBuilderScreen';
import { FormDetailsScreen, FormsScreen } from './screensByRole';

export const formScreens = {
  Forms: { component: FormsScreen, path: 'forms', roles: ROLES },
  Form: { component: FormDetailsScreen, path: 'forms/:formId', roles: ROLES },
  FormAssignment: { component: AssignmentScreen, path: 'form-answers/:assignmentId', roles: ROLES },
  FormBuilder: { component: FormBuilderScreen, path: 'form-builder', roles: STAFF_ROLES },
} satisfies ScreenTable;
