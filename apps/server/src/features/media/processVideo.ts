import { stat } from 'node:fs/promises';
import { runInChildProcess } from '../../childProcess/childProcess.ts';
import { MediaRefusedError } from './MediaRefusedError.ts';
import type { RemuxInput, RemuxResult } from './remuxVideoProcess.ts';

export interface ProcessedVideo {
  path: string;
  width: number;
  height: number;
  bytes: number;
}

const REMUX_SCRIPT_URL = new URL('remuxVideoProcess.ts', import.meta.url);
const REMUX_TIMEOUT_MS = 60_000;

/** Writes an MP4 without metadata beside `uploadPath`. `width` and `height` are as displayed, after rotation. */
export async function processVideo(uploadPath: string): Promise<ProcessedVideo> {
  const input: RemuxInput = { inputPath: uploadPath, outputPath: `${uploadPath}.mp4` };
  const result = await runInChildProcess<RemuxResult>(REMUX_SCRIPT_URL, input, REMUX_TIMEOUT_MS);
  if ('errorCode' in result) {
    throw new MediaRefusedError(result.errorCode, result.message);
  }
  const { size } = await stat(input.outputPath);
  return { path: input.outputPath, width: result.width, height: result.height, bytes: size };
}
