import type { WriteDefinition } from '../sync/writeDefinition';
import { attendanceWrite } from './attendance/attendanceWrite';
import { careWrite } from './care/careWrite';
import { documentWrites } from './documents/documentWrites';
import { engagementWrites } from './engagement/engagementWrites';
import { submitAnswersWrite } from './forms/formStorage';
import { uploadWrites } from './media/mediaUploads';
import { sendMessageWrite } from './messages/sendMessageWrite';
import { homePostWrite } from './parentInput/homePostWrite';
import { followUpWrites } from './planning/followUpWrites';

/** Every write that can be queued. The outbox finds a stored entry's definition here by its route. */
export const writeDefinitions: WriteDefinition[] = [
  attendanceWrite,
  careWrite,
  ...documentWrites,
  ...engagementWrites,
  homePostWrite,
  ...followUpWrites,
  submitAnswersWrite,
  sendMessageWrite,
  ...uploadWrites,
];
