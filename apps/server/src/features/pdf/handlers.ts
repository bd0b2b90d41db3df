import type { pdfRoutes } from '@childcare/core/pdf/routes.ts';
import type { Handlers } from '../../http/handler.ts';
import { renderPdf } from '../../pdf/renderPdf.ts';
import { sendPdf } from '../../pdf/sendPdf.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { loadDocumentView } from '../reading/loadDocumentView.ts';
import { mapDocumentPdfData, mapImageKeys } from './documentPdfData.ts';

export const pdfHandlers: Handlers<typeof pdfRoutes> = {
  async exportDocumentPdf(context, { docId }, { reply }) {
    const document = await loadDocumentView(context, docId);
    const data = mapDocumentPdfData(document);
    const imageKeysByName = mapImageKeys(context.actor.orgId, document);
    const pdf = await renderPdf(context, { templateName: 'document', data, imageKeysByName });
    await recordAuditEvent(context, 'document.exported', docId);
    return sendPdf(reply, data.title, pdf);
  },
};
