import { PDFDocument } from 'pdf-lib';

/** A one-page PDF of `jpeg`. Typst keeps every JPEG decoded in memory, but copies a PDF page without decoding it. */
export async function wrapJpegInPdf(jpeg: Buffer): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  // pdf-lib ignores a view's byteOffset, so it gets a copy.
  const image = await pdf.embedJpg(new Uint8Array(jpeg));
  pdf.addPage([image.width, image.height]).drawImage(image);
  return pdf.save({ useObjectStreams: false });
}
