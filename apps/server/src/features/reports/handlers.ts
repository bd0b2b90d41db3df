import { formatDate, formatDay } from '@childcare/core/dates/formatDate.ts';
import { getFullName } from '@childcare/core/people/child.ts';
import { createCoverageScale, getOutcomeLabel } from '@childcare/core/reports/coverage.ts';
import { DOCUMENT_TYPE_PLURAL_LABELS, type DateRange, type Report } from '@childcare/core/reports/report.ts';
import type { reportRoutes } from '@childcare/core/reports/routes.ts';
import { sendCsv, type CsvRow } from '../../csv/sendCsv.ts';
import { InvalidInputError } from '../../http/errors.ts';
import type { Handlers } from '../../http/handler.ts';
import { renderPdf } from '../../pdf/renderPdf.ts';
import { sendPdf } from '../../pdf/sendPdf.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { buildReport } from './buildReport.ts';
import { listRegisterLines, type RegisterLine } from './listRegisterLines.ts';
import { requireReportSubject, type ReportSubject } from './reportSubject.ts';

const MAX_REGISTER_PDF_LINE_COUNT = 3000;
const REGISTER_TITLE = 'Attendance register';
const REGISTER_CSV_HEADER = [
  ...['Date', 'Child', 'Room'],
  ...['Signed in', 'Delivered by', 'Sign-in recorded by'],
  ...['Signed out', 'Collected by', 'Sign-out recorded by'],
  ...['Absence reason', 'Absence recorded by'],
];

function getExportName(title: string, subject: ReportSubject, { fromDate, toDate }: DateRange): string {
  return `${title} ${subject.name} ${fromDate} to ${toDate}`;
}

function mapPdfHeading({ name, serviceName }: ReportSubject, { fromDate, toDate }: DateRange): object {
  return { subjectName: name, serviceName, period: `${formatDate(fromDate)} to ${formatDate(toDate)}` };
}

function mapReportPdfData({ typeCounts, framework, outcomes, children, qualityAreas }: Report): object {
  const getLevel = createCoverageScale(children);
  return {
    typeCounts: typeCounts.map((count) => ({ ...count, label: DOCUMENT_TYPE_PLURAL_LABELS[count.type] })),
    frameworkName: framework?.name ?? null,
    outcomeLabels: outcomes.map(getOutcomeLabel),
    children: children.map((child) => ({
      name: getFullName(child),
      cells: child.documentCounts.map((documentCount) => ({ documentCount, level: getLevel(documentCount) })),
      attendedDayCount: child.attendedDayCount,
    })),
    qualityAreas,
  };
}

function mapRegisterCsvRow({ date, childName, roomName, arrival, departure, absence }: RegisterLine): CsvRow {
  const handoverCells = [arrival, departure].flatMap((item) => [item?.time, item?.handoverName, item?.recordedBy]);
  return [date, childName, roomName, ...handoverCells, absence?.reason, absence?.recordedBy].map(
    (cell) => cell || null,
  );
}

export const reportHandlers: Handlers<typeof reportRoutes> = {
  async getReport(context, input) {
    return buildReport(context, await requireReportSubject(context, input), input);
  },

  async exportReportPdf(context, input, { reply }) {
    const subject = await requireReportSubject(context, input);
    const data = { ...mapPdfHeading(subject, input), ...mapReportPdfData(await buildReport(context, subject, input)) };
    const pdf = await renderPdf(context, { templateName: 'report', data });
    await recordAuditEvent(context, 'report.exported', subject.id);
    return sendPdf(reply, getExportName('Report', subject, input), pdf);
  },

  async exportRegisterPdf(context, input, { reply }) {
    const subject = await requireReportSubject(context, input);
    const lines = await listRegisterLines(context.database, subject, input);
    if (lines.length > MAX_REGISTER_PDF_LINE_COUNT) {
      throw new InvalidInputError(
        'register_too_long',
        `fromDate to toDate covers ${lines.length} lines, above the limit of ${MAX_REGISTER_PDF_LINE_COUNT}`,
      );
    }
    const days = [...Map.groupBy(lines, (line) => line.date)].map(([date, dayLines]) => ({
      label: formatDay(date),
      lines: dayLines,
    }));
    const data = { ...mapPdfHeading(subject, input), listsChildren: subject.kind === 'room', days };
    const pdf = await renderPdf(context, { templateName: 'register', data });
    await recordAuditEvent(context, 'register.exported', subject.id);
    return sendPdf(reply, getExportName(REGISTER_TITLE, subject, input), pdf);
  },

  async exportRegisterCsv(context, input, { reply }) {
    const subject = await requireReportSubject(context, input);
    const rows = (await listRegisterLines(context.database, subject, input)).map(mapRegisterCsvRow);
    await recordAuditEvent(context, 'register.exported', subject.id);
    return sendCsv(reply, getExportName(REGISTER_TITLE, subject, input), [REGISTER_CSV_HEADER, ...rows]);
  },
};
