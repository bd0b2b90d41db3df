import type { Routes } from '@childcare/core/api/routes.ts';
import type { Handlers } from '../http/handler.ts';
import { accountHandlers } from './accounts/handlers.ts';
import { attendanceHandlers } from './attendance/handlers.ts';
import { careHandlers } from './care/handlers.ts';
import { documentHandlers } from './documents/handlers.ts';
import { engagementHandlers } from './engagement/handlers.ts';
import { formHandlers } from './forms/handlers.ts';
import { frameworkHandlers } from './frameworks/handlers.ts';
import { journalHandlers } from './journal/handlers.ts';
import { mediaHandlers } from './media/handlers.ts';
import { messageHandlers } from './messages/handlers.ts';
import { noticeHandlers } from './notices/handlers.ts';
import { notificationHandlers } from './notifications/handlers.ts';
import { organisationHandlers } from './organisation/handlers.ts';
import { ownershipHandlers } from './ownership/handlers.ts';
import { parentInputHandlers } from './parentInput/handlers.ts';
import { pdfHandlers } from './pdf/handlers.ts';
import { peopleHandlers } from './people/handlers.ts';
import { planningHandlers } from './planning/handlers.ts';
import { portfolioHandlers } from './portfolio/handlers.ts';
import { privacyHandlers } from './privacy/handlers.ts';
import { readingHandlers } from './reading/handlers.ts';
import { reportHandlers } from './reports/handlers.ts';
import { rosterHandlers } from './roster/handlers.ts';
import { serviceDeviceHandlers } from './serviceDevices/handlers.ts';
import { settingsHandlers } from './settings/handlers.ts';
import { subscriptionHandlers } from './subscription/handlers.ts';
import { templateHandlers } from './templates/handlers.ts';

export const handlers: Handlers<Routes> = {
  ...accountHandlers,
  ...attendanceHandlers,
  ...careHandlers,
  ...documentHandlers,
  ...engagementHandlers,
  ...formHandlers,
  ...frameworkHandlers,
  ...journalHandlers,
  ...mediaHandlers,
  ...messageHandlers,
  ...noticeHandlers,
  ...notificationHandlers,
  ...organisationHandlers,
  ...ownershipHandlers,
  ...parentInputHandlers,
  ...pdfHandlers,
  ...peopleHandlers,
  ...planningHandlers,
  ...portfolioHandlers,
  ...privacyHandlers,
  ...readingHandlers,
  ...reportHandlers,
  ...rosterHandlers,
  ...serviceDeviceHandlers,
  ...settingsHandlers,
  ...subscriptionHandlers,
  ...templateHandlers,
};
