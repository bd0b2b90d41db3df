import { hasBodyText } from '../richText/sections.ts';
import type { DocumentContent } from './documentContent.ts';

export type PublishErrors = Partial<Record<'childIds' | 'title' | 'body', string>>;

export type CheckedContent = Pick<DocumentContent, 'childIds' | 'title' | 'body' | 'staffOnly'>;

function getTextErrors({ title, body }: CheckedContent): PublishErrors {
  return {
    ...(title.trim() === '' && { title: 'Add a title' }),
    ...(!hasBodyText(body) && { body: 'Write something first' }),
  };
}

/** Messages in the user's words, by field. Empty when the document can be published. */
export function getPublishErrors(content: CheckedContent): PublishErrors {
  return { ...(content.childIds.length === 0 && { childIds: 'Tag at least one child' }), ...getTextErrors(content) };
}

/** A staff-only document needs no child: Submit files it. */
export function getSubmitErrors(content: CheckedContent): PublishErrors {
  return content.staffOnly ? getTextErrors(content) : getPublishErrors(content);
}
