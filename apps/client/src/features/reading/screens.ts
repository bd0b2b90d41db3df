import { PARENT_ROLES, ROLES, STAFF_ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { DocumentationScreen } from './DocumentationScreen';
import { DocumentScreen } from './DocumentScreen';
import { TimelineScreen } from './TimelineScreen';

export const readingScreens = {
  Timeline: { component: TimelineScreen, path: '', roles: PARENT_ROLES },
  Documentation: { component: DocumentationScreen, path: 'documents', roles: STAFF_ROLES },
  Document: { component: DocumentScreen, path: 'documents/:docId', roles: ROLES },
} satisfies ScreenTable;
