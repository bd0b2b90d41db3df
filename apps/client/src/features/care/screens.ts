import { PARENT_ROLES, ROLES, STAFF_ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { CareLogScreen } from './CareLogScreen';
import { DailyReportLinkScreen, DailyReportScreen } from './DailyReportScreen';

export const careScreens = {
  CareLog: { component: CareLogScreen, path: 'care-log', roles: STAFF_ROLES },
  DailyReport: { component: DailyReportScreen, path: 'children/:childId/days/:date', roles: ROLES },
  DailyReportLink: { component: DailyReportLinkScreen, path: 'daily-reports/:attendanceId', roles: PARENT_ROLES },
} satisfies ScreenTable;
