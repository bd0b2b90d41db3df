import { object } from 'yup';
import { idField } from '../api/fields.ts';
import { ROLES, type RouteTable } from '../api/route.ts';

export const pdfRoutes = {
  exportDocumentPdf: {
    summary: 'Export a document as a PDF. A parent gets their family’s version.',
    method: 'GET',
    path: '/documents/:docId/pdf',
    roles: ROLES,
    carriesImages: true,
    input: object({ docId: idField() }),
    output: 'file',
  },
} as const satisfies RouteTable;
