import { createAttachmentHeader } from '@childcare/core/media/attachmentHeader.ts';
import { createFileName } from '@childcare/core/media/fileName.ts';
import { stringify } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';

export type CsvRow = (string | number | null)[];

/** Excel needs the byte order mark to read UTF-8. Text that starts like a formula gets a leading apostrophe. */
export function formatCsv(rows: CsvRow[]): string {
  return stringify(rows, { bom: true, record_delimiter: 'windows', quoted_string: true, escape_formulas: true });
}

/** `name` is any text; it becomes the name of the downloaded file. */
export function sendCsv(reply: FastifyReply, name: string, rows: CsvRow[]): FastifyReply {
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', createAttachmentHeader(createFileName(name, 'csv')))
    .send(formatCsv(rows));
}
