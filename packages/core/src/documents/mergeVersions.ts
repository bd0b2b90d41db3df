import { getPlainText, type RichText, type RichTextBlock } from '../richText/richText.ts';
import { applyAutomaticTags } from './automaticTags.ts';
import type { DocumentContent } from './documentContent.ts';

export type ConflictChoice = 'local' | 'remote' | 'both';

function createUnion<Item>(first: Item[], second: Item[]): Item[] {
  return [...new Set([...first, ...second])];
}

/** The remote body, then the local title and blocks that it lacks. */
function combineBodies(local: DocumentContent, remote: DocumentContent): RichText {
  const remoteTexts = new Set([remote.title, ...remote.body.content.map(getPlainText)]);
  const titleBlocks: RichTextBlock[] = local.title
    ? [{ type: 'paragraph', content: [{ type: 'text', text: local.title }] }]
    : [];
  const localBlocks = [...titleBlocks, ...local.body.content].filter((block) => !remoteTexts.has(getPlainText(block)));
  return { type: 'doc', content: [...remote.body.content, ...localBlocks] };
}

function combineVersions(local: DocumentContent, remote: DocumentContent): DocumentContent {
  const title = remote.title || local.title;
  return {
    ...local,
    title,
    body: combineBodies(local, { ...remote, title }),
    staffOnly: local.staffOnly || remote.staffOnly,
    staffNotes: createUnion([remote.staffNotes], [local.staffNotes]).filter(Boolean).join('\n\n'),
    childIds: createUnion(remote.childIds, local.childIds),
    outcomeIds: createUnion(remote.outcomeIds, local.outcomeIds),
    linkedUserIds: createUnion(remote.linkedUserIds, local.linkedUserIds),
    linkedRoomIds: createUnion(remote.linkedRoomIds, local.linkedRoomIds),
    exemptPhrases: createUnion(remote.exemptPhrases, local.exemptPhrases),
  };
}

/** Resolves a version conflict. Every choice keeps the media of both versions, because a photo cannot be retyped. */
export function mergeVersions(
  local: DocumentContent,
  remote: DocumentContent,
  choice: ConflictChoice,
): DocumentContent {
  const content = choice === 'both' ? combineVersions(local, remote) : { local, remote }[choice];
  const otherMedia = (choice === 'remote' ? local : remote).media;
  const addedMedia = otherMedia.filter((item) => !content.media.some(({ id }) => id === item.id));
  return applyAutomaticTags({ ...content, media: [...content.media, ...addedMedia] });
}
