// Reads a PDF from standard input and prints its pages as JSON. See readPdf.ts.
import { buffer } from 'node:stream/consumers';
import { getDocument, OPS, Util, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

function listImages({ fnArray, argsArray }) {
  const images = [];
  const savedMatrices = [];
  let matrix = [1, 0, 0, 1, 0, 0];
  fnArray.forEach((operator, index) => {
    if (operator === OPS.save) {
      savedMatrices.push(matrix);
    } else if (operator === OPS.restore) {
      matrix = savedMatrices.pop();
    } else if (operator === OPS.transform) {
      matrix = Util.transform(matrix, argsArray[index]);
    } else if (operator === OPS.paintImageXObject) {
      const [, pixelWidth, pixelHeight] = argsArray[index];
      const [width, , , height, left, bottom] = matrix;
      images.push({ pixelWidth, pixelHeight, left, bottom, width, height });
    }
  });
  return images;
}

const data = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocument({ data, verbosity: VerbosityLevel.ERRORS }).promise;
const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent();
  const text = items.map((item) => item.str + (item.hasEOL ? ' ' : '')).join('');
  const [, , width, height] = page.view;
  const operatorList = await page.getOperatorList();
  pages.push({
    text: text.replace(/\s+/g, ' '),
    images: listImages(operatorList),
    width,
    height,
  });
}
console.log(JSON.stringify(pages));
