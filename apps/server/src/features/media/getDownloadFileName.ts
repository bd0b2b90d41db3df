import { createFileName, splitFileName } from '@childcare/core/media/fileName.ts';
import { getRedactor } from '../../access/familyProjection.ts';
import type { VisibleMedia } from '../../access/media.ts';
import type { ActorContext } from '../../http/handler.ts';

/** Photos and videos are named by date, so that they sort in order and hold no child's name. */
export async function getDownloadFileName(context: ActorContext, media: VisibleMedia): Promise<string> {
  if (media.kind === 'file') {
    const redactText = await getRedactor(context, media.docId);
    const { baseName, extension } = splitFileName(redactText(media.fileName ?? ''));
    return createFileName(baseName, extension);
  }
  return `${media.occurredOn}-${media.id.slice(-6)}.${media.kind === 'photo' ? 'jpg' : 'mp4'}`;
}
