import { STAFF_ROLES, type RouteTable } from '../api/route.ts';
import { reportInputSchema, reportSchema, reportScopeSchema } from './report.ts';

export const reportRoutes = {
  getReport: {
    summary: 'Count the published documents, outcome coverage and attendance days of a room or a child.',
    method: 'GET',
    path: '/reports/summary',
    roles: STAFF_ROLES,
    input: reportInputSchema,
    output: reportSchema,
  },
  exportReportPdf: {
    summary: 'Export the report as a PDF.',
    method: 'GET',
    path: '/reports/summary/pdf',
    roles: STAFF_ROLES,
    input: reportInputSchema,
    output: 'file',
  },
  exportRegisterPdf: {
    summary: 'Export the attendance register of a room or a child as a PDF of at most 3,000 lines.',
    method: 'GET',
    path: '/reports/register/pdf',
    roles: STAFF_ROLES,
    input: reportScopeSchema,
    output: 'file',
  },
  exportRegisterCsv: {
    summary: 'Export the attendance register of a room or a child as CSV.',
    method: 'GET',
    path: '/reports/register/csv',
    roles: STAFF_ROLES,
    input: reportScopeSchema,
    output: 'file',
  },
} as const satisfies RouteTable;
