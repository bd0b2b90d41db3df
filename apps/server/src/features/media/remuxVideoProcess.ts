// The entry point of a child process. It copies one video track and one audio track into a new MP4,
// which leaves behind the location tags and the metadata tracks that phones record.
import { isVideoTooLong, MAX_VIDEO_SECONDS, type MediaErrorCode } from '@childcare/core/media/mediaLimits.ts';
import { Conversion, FilePathSource, FilePathTarget, Input, MP4, Mp4OutputFormat, Output, QTFF } from 'mediabunny';
import { open } from 'node:fs/promises';
import { handleParentMessage } from '../../childProcess/childProcess.ts';

export interface RemuxInput {
  inputPath: string;
  outputPath: string;
}

export type RemuxResult = { width: number; height: number } | { errorCode: MediaErrorCode; message: string };

const MIN_BOX_SIZE = 8;

/** The demuxer reads a truncated file as a shorter video, so the sizes of the top-level boxes are checked here. */
async function checkIsTruncated(inputPath: string): Promise<boolean> {
  await using file = await open(inputPath);
  const { size: fileSize } = await file.stat();
  const header = Buffer.alloc(16);
  for (let offset = 0; offset < fileSize;) {
    await file.read(header, 0, header.length, offset);
    // A size of 1 means that a 64-bit size follows the type; 0 means that the box extends to the end of the file.
    const boxSize = header.readUInt32BE(0) === 1 ? Number(header.readBigUInt64BE(8)) : header.readUInt32BE(0);
    if (boxSize < MIN_BOX_SIZE) {
      return false;
    }
    offset += boxSize;
    if (offset > fileSize) {
      return ['mdat', 'moov', 'moof'].includes(header.toString('latin1', 4, 8));
    }
  }
  return false;
}

async function remuxVideo({ inputPath, outputPath }: RemuxInput): Promise<RemuxResult> {
  if (await checkIsTruncated(inputPath)) {
    return { errorCode: 'video_incomplete', message: 'a box extends past the end of the file' };
  }
  const input = new Input({ source: new FilePathSource(inputPath), formats: [MP4, QTFF] });
  const videoTrack = await input.getPrimaryVideoTrack();
  if (!videoTrack) {
    return { errorCode: 'video_unreadable', message: 'the file has no video track' };
  }
  const durationSeconds = await input.computeDuration();
  if (isVideoTooLong(durationSeconds)) {
    return { errorCode: 'video_too_long', message: `duration ${durationSeconds} s exceeds ${MAX_VIDEO_SECONDS} s` };
  }

  const conversion = await Conversion.init({
    input,
    // With the index before the samples, playback starts before the download ends.
    output: new Output({
      format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
      target: new FilePathTarget(outputPath),
    }),
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  });
  if (!conversion.utilizedTracks.includes(videoTrack)) {
    return { errorCode: 'video_unreadable', message: 'the video codec cannot be copied into an MP4' };
  }
  await conversion.execute();
  return { width: await videoTrack.getDisplayWidth(), height: await videoTrack.getDisplayHeight() };
}

handleParentMessage((input: RemuxInput) =>
  remuxVideo(input).catch((error: NodeJS.ErrnoException): RemuxResult => {
    // A failed system call, such as a write to a full disk, is the server's fault and the client retries it.
    if (error.syscall !== undefined) {
      throw error;
    }
    return { errorCode: 'video_unreadable', message: `the body is not an MP4 or QuickTime video (${error.name})` };
  }),
);
