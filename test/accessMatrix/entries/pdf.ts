import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';

export default {
  exportDocumentPdf: {
    caller: 'parent',
    async createInput({ educator, ownChild }, server) {
      return { docId: (await createPublishedDocument(server, { author: educator, children: [ownChild] })).id };
    },
  },
};
