import { STAFF_ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { DocumentationScreen } from '../reading/DocumentationScreen';
import { ReportsScreen } from './ReportsScreen';

export const reportScreens = {
  Reports: { component: ReportsScreen, path: 'reports', roles: STAFF_ROLES },
  // On the stack instead of in its tab, so that going back returns to the report.
  ReportDocuments: { component: DocumentationScreen, path: 'reports/documents', roles: STAFF_ROLES },
} satisfies ScreenTable;
