import type { formRoutes } from '@childcare/core/forms/routes.ts';
import type { Handlers } from '../../http/handler.ts';
import { exportFormCsv } from './exportFormCsv.ts';
import { getAssignment, listAssignments, listFormResponses, listUnansweredAssignments } from './readAssignments.ts';
import { getForm, listForms } from './readForms.ts';
import { sendFormReminder } from './reminders.ts';
import { deleteForm, saveForm } from './saveForm.ts';
import { submitAnswers } from './submitAnswers.ts';

export const formHandlers: Handlers<typeof formRoutes> = {
  saveForm,
  deleteForm,
  listForms,
  getForm,
  listFormResponses,
  sendFormReminder,
  exportFormCsv,
  listAssignments,
  listUnansweredAssignments,
  getAssignment,
  submitAnswers,
};
