import { execFileSync } from 'node:child_process';

/**
 * Reads a PDF with pdfjs-dist, in a child process because its ES modules do not load inside the phone preset.
 * Each page is { text, images, width, height }; an image has its pixel size and its box on the page in points.
 */
export function readPdf(bytes) {
  const output = execFileSync(process.execPath, ['test/support/readPdfProcess.ts'], { input: bytes });
  const pages = JSON.parse(output.toString());
  return {
    pages,
    text: pages.map((page) => page.text).join(' '),
    images: pages.flatMap((page) => page.images),
  };
}
