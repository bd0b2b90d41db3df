import { listDocumentActions, type DocumentAction } from '@childcare/core/documents/documentActions.ts';
import type { EditableDocument } from '@childcare/core/documents/editableDocument.ts';
import { useProfile } from '../../app/contexts';

/** What the user may do with `document` now. During a subscription lapse, that is only archiving. */
export function useDocumentActions({ status, authorId, content }: EditableDocument): DocumentAction[] {
  const { userId, role, rooms, organisation } = useProfile();
  const actor = {
    userId,
    role,
    roomIds: rooms.map((room) => room.id),
    allowSelfPublish: organisation.allowSelfPublish,
  };
  return listDocumentActions(actor, { ...content, status, authorId }).filter(
    (action) => organisation.subscriptionAccess === 'full' || action === 'archive',
  );
}
