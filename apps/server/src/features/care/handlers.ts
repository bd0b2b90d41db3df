import type { careRoutes } from '@childcare/core/care/routes.ts';
import type { Handlers } from '../../http/handler.ts';
import { listDailyDocuments } from './listDailyDocuments.ts';
import { getAttendanceDay, getDailyReport, getRoomCare } from './readCare.ts';
import { recordCareEntry } from './recordCareEntry.ts';

export const careHandlers: Handlers<typeof careRoutes> = {
  recordCareEntry,
  getRoomCare,
  getDailyReport,
  listDailyDocuments,
  getAttendanceDay,
};
