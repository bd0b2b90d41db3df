import { readFile, rm } from 'node:fs/promises';
import { runInChildProcess } from '../childProcess/childProcess.ts';
import type { Context } from '../context.ts';

export interface PdfSource {
  /** A file in templates/, without its extension. */
  templateName: string;
  /** The template reads this as JSON, so text in it is never interpreted as markup. */
  data: object;
  /** The storage key of each JPEG, by the name under which the template loads it from `/images/`. */
  imageKeysByName?: Record<string, string>;
}

export interface RenderInput {
  templateName: string;
  data: object;
  imagePathsByName: Record<string, string>;
  outputPath: string;
}

const RENDER_SCRIPT_URL = new URL('renderPdfProcess.ts', import.meta.url);
const RENDER_TIMEOUT_MS = 120_000;

export async function renderPdf(
  { mediaStorage }: Context,
  { templateName, data, imageKeysByName = {} }: PdfSource,
): Promise<Buffer> {
  const imagePaths = Object.entries(imageKeysByName).map(([name, key]) => [name, mediaStorage.getPath(key)]);
  const outputPath = await mediaStorage.createTemporaryPath();
  const input: RenderInput = { templateName, data, imagePathsByName: Object.fromEntries(imagePaths), outputPath };
  try {
    await runInChildProcess(RENDER_SCRIPT_URL, input, RENDER_TIMEOUT_MS);
    return await readFile(outputPath);
  } finally {
    await rm(outputPath, { force: true });
  }
}
