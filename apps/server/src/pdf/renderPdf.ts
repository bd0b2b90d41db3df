import { readFile, rm } from 'node:fs/promises';
import { runInChildProcess } from '../childProcess/childProcess.ts';
import type { Context } from '../context.ts';

export interface PdfSource {
  /** A file in templates/, without its extension. */
  templateName: string;
  /** The template reads this as JSON, so text in it is never interpreted as markup. */
  data: object;
  /** The storage key of each JPEG or one-page PDF, by the name under which the template loads it from `/images/`. */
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

async function renderTemporaryFile<Result>(
  { mediaStorage }: Context,
  { templateName, data, imageKeysByName = {} }: PdfSource,
  consumeFile: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const imagePaths = Object.entries(imageKeysByName).map(([name, key]) => [name, mediaStorage.getPath(key)]);
  const outputPath = await mediaStorage.createTemporaryPath();
  const input: RenderInput = { templateName, data, imagePathsByName: Object.fromEntries(imagePaths), outputPath };
  try {
    await runInChildProcess(RENDER_SCRIPT_URL, input, RENDER_TIMEOUT_MS);
    return await consumeFile(outputPath);
  } finally {
    await rm(outputPath, { force: true });
  }
}

export function renderPdf(context: Context, source: PdfSource): Promise<Buffer> {
  return renderTemporaryFile(context, source, (filePath) => readFile(filePath));
}

/** For a large PDF, which then never enters this process's memory. */
export function storePdf(context: Context, source: PdfSource, storageKey: string): Promise<void> {
  return renderTemporaryFile(context, source, (filePath) => context.mediaStorage.storeFile(filePath, storageKey));
}
