import type { Job } from '../jobs/jobQueue.ts';
import { sendEmailCodeJob } from './accounts/emailCodes.ts';
import { sendInviteJob } from './accounts/invites.ts';
import { sendDailyReportJob } from './care/sendDailyReport.ts';
import { markFormOverdueJob, sendAdvanceReminderJob } from './forms/reminders.ts';
import { deleteRemovedMediaFilesJob } from './media/deleteRemovedMediaFiles.ts';
import { deliverNotificationsJob } from './notifications/deliverNotifications.ts';
import { checkPushReceiptsJob } from './notifications/pushTokens.ts';
import { deleteChildJob } from './ownership/deleteChildJob.ts';
import { deleteOrganisationJob } from './ownership/deleteOrganisationJob.ts';
import { buildPortfolioJob } from './portfolio/buildPortfolioJob.ts';
import { removePortfolioJob } from './portfolio/portfolioFiles.ts';
import { indexChildDocumentsJob } from './privacy/indexChildDocuments.ts';
import { warnOfTrialEndJob } from './subscription/warnOfTrialEnd.ts';

export const jobs: Job<never>[] = [
  buildPortfolioJob,
  checkPushReceiptsJob,
  deleteChildJob,
  deleteOrganisationJob,
  deleteRemovedMediaFilesJob,
  deliverNotificationsJob,
  indexChildDocumentsJob,
  markFormOverdueJob,
  removePortfolioJob,
  sendAdvanceReminderJob,
  sendDailyReportJob,
  sendEmailCodeJob,
  sendInviteJob,
  warnOfTrialEndJob,
];
