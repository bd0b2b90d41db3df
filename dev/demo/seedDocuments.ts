import { createDocumentContent } from '@childcare/core/documents/documentContent.ts';
import type { MediaDetails } from '@childcare/core/media/media.ts';
import type { RichText, RichTextBlock } from '@childcare/core/richText/richText.ts';
import { randomUUID } from 'node:crypto';
import type { DemoContext } from './demoContext.ts';
import type { DemoDocument } from './demoDocument.ts';
import { getPicture, type PictureName } from './demoPictures.ts';
import { OTHER_ROOM_DOCUMENTS } from './otherRoomDocuments.ts';
import { POSSUMS_DOCUMENTS } from './possumsDocuments.ts';

const PUBLISH_TIMES = { learning_story: '10:20', observation: '11:35', daily_update: '15:10', reflection: '16:30' };

function parseBlock(line: string): RichTextBlock {
  const content = [{ type: 'text', text: line.replace(/^[#>] /, '') } as const];
  if (line.startsWith('# ')) {
    return { type: 'heading', attrs: { level: 2 }, content };
  }
  return line.startsWith('> ')
    ? { type: 'blockquote', content: [{ type: 'paragraph', content }] }
    : { type: 'paragraph', content };
}

function parseBody(body: string): RichText {
  return { type: 'doc', content: body.split('\n').map((line) => parseBlock(line.trim())) };
}

function listPictures(
  demo: DemoContext,
  { pictures = [] }: DemoDocument,
  childIds: string[],
): { name: PictureName; details: MediaDetails }[] {
  return pictures.map((picture) => {
    const details = { id: randomUUID(), kind: 'photo', fileName: null, hasAutomaticTags: false } as const;
    return typeof picture === 'string'
      ? { name: picture, details: { ...details, caption: '', showsChildren: false, childIds } }
      : {
          name: picture.name,
          details: {
            ...details,
            caption: picture.caption ?? '',
            showsChildren: true,
            childIds: picture.children.map(demo.getId),
          },
        };
  });
}

async function seedDocument(demo: DemoContext, document: DemoDocument): Promise<void> {
  const { author, type, title, outcomes = [], staffOnly = false, status } = document;
  const api = demo.getApi(author);
  const docId = randomUUID();
  const roomId = demo.getId(document.room);
  const occurredOn = demo.getWorkday(document.workdaysAgo);
  demo.setId(title, docId);
  demo.setTime(occurredOn, PUBLISH_TIMES[type]);

  const childIds =
    document.children === 'room'
      ? (await api.listRoomChildren({ roomId })).children.map((child) => child.id)
      : document.children.map(demo.getId);
  const pictures = listPictures(demo, document, childIds);
  const media = pictures.map(({ details }) => details);
  const content = createDocumentContent({
    type,
    title,
    roomId,
    occurredOn,
    staffOnly,
    childIds,
    media,
    body: parseBody(document.body),
    outcomeIds: outcomes.map(demo.getId),
  });

  const { version } = await api.saveDocument({ ...content, docId, expectedVersion: 0 });
  await Promise.all(
    pictures.map(async ({ name, details }) => demo.uploadMedia(author, details.id, await getPicture(name))),
  );
  if (status !== 'draft') {
    await api.call(status === 'submitted' ? 'submitDocument' : 'publishDocument', { docId, expectedVersion: version });
  }
}

/** Each document's id is recorded under its title. */
export async function seedDocuments(demo: DemoContext): Promise<void> {
  const { frameworks } = await demo.getApi('Priya Nair').listFrameworks({});
  frameworks.flatMap((framework) => framework.outcomes).forEach(({ code, id }) => demo.setId(code, id));
  for (const document of [...POSSUMS_DOCUMENTS, ...OTHER_ROOM_DOCUMENTS].toSorted(
    (first, second) => second.workdaysAgo - first.workdaysAgo,
  )) {
    await seedDocument(demo, document);
  }
}
