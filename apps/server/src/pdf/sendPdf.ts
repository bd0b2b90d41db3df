import { createAttachmentHeader } from '@childcare/core/media/attachmentHeader.ts';
import { createFileName } from '@childcare/core/media/fileName.ts';
import type { FastifyReply } from 'fastify';

/** `name` is any text; it becomes the name of the downloaded file. */
export function sendPdf(reply: FastifyReply, name: string, pdf: Buffer): FastifyReply {
  return reply
    .type('application/pdf')
    .header('content-disposition', createAttachmentHeader(createFileName(name, 'pdf')))
    .send(pdf);
}
