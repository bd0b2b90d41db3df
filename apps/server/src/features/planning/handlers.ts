import type { planningRoutes } from '@childcare/core/planning/routes.ts';
import type { Handlers } from '../../http/handler.ts';
import { exportProgramPdf } from './exportProgramPdf.ts';
import { listUndocumentedChildren } from './listUndocumentedChildren.ts';
import { getProgram, listDocumentFollowUps } from './readFollowUps.ts';
import { deleteFollowUp, linkFollowUpDocument, saveFollowUp } from './writeFollowUps.ts';

export const planningHandlers: Handlers<typeof planningRoutes> = {
  saveFollowUp,
  deleteFollowUp,
  linkFollowUpDocument,
  listDocumentFollowUps,
  getProgram,
  exportProgramPdf,
  listUndocumentedChildren,
};
