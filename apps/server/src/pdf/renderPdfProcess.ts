// The entry point of a child process that compiles one Typst template to a PDF file.
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { handleParentMessage } from '../childProcess/childProcess.ts';
import { FALLBACK_FONT_FAMILIES, listFontDirectories } from './fonts.ts';
import type { RenderInput } from './renderPdf.ts';

const TEMPLATE_DIRECTORY = path.join(import.meta.dirname, 'templates');

handleParentMessage(async ({ templateName, data, imagePathsByName, outputPath }: RenderInput) => {
  const compiler = NodeCompiler.create({
    workspace: TEMPLATE_DIRECTORY,
    fontArgs: [{ fontPaths: listFontDirectories() }],
  });
  for (const [name, imagePath] of Object.entries(imagePathsByName)) {
    compiler.mapShadow(path.join(TEMPLATE_DIRECTORY, 'images', name), await readFile(imagePath));
  }
  const compilation = compiler.compile({
    mainFilePath: path.join(TEMPLATE_DIRECTORY, `${templateName}.typ`),
    inputs: { data: JSON.stringify(data), fallbackFonts: JSON.stringify(FALLBACK_FONT_FAMILIES) },
  });
  const document = compilation.result;
  if (document === null) {
    compilation.printErrors();
    throw new Error(`templateName ${templateName} failed to compile`);
  }
  await writeFile(outputPath, compiler.pdf(document));
  return { pageCount: document.numOfPages };
});
