import type { Role } from '../api/route.ts';
import type { DocumentStatus } from './document.ts';

export const DOCUMENT_ACTIONS = ['edit', 'submit', 'publish', 'return', 'archive', 'restore', 'delete'] as const;
export type DocumentAction = (typeof DOCUMENT_ACTIONS)[number];

export interface DocumentActor {
  userId: string;
  role: Role;
  roomIds: string[];
  allowSelfPublish: boolean;
}

export interface DocumentState {
  status: DocumentStatus;
  authorId: string;
  roomId: string | null;
  staffOnly: boolean;
  childIds: string[];
}

/** A staff-only document without a child is complete once submitted, and nobody reviews it. */
export function isFiled({ status, staffOnly, childIds }: DocumentState): boolean {
  return status === 'submitted' && staffOnly && childIds.length === 0;
}

export function isActionValidForStatus(action: DocumentAction, document: DocumentState): boolean {
  const { status } = document;
  switch (action) {
    case 'edit':
      return status !== 'archived';
    case 'submit':
    case 'delete':
      return status === 'draft';
    case 'publish':
      return status === 'draft' || (status === 'submitted' && !isFiled(document));
    case 'return':
      return status === 'submitted';
    case 'archive':
      return status === 'published' || isFiled(document);
    case 'restore':
      return status === 'archived';
  }
}

export function isActionPermitted(action: DocumentAction, actor: DocumentActor, document: DocumentState): boolean {
  const isAuthor = document.authorId === actor.userId;
  if (actor.role === 'admin') {
    return action !== 'submit' || isAuthor;
  }
  // An educator can read the history of a child who moved into their room, but cannot change it.
  const isInOwnRoom = document.roomId === null ? isAuthor : actor.roomIds.includes(document.roomId);
  if (actor.role !== 'educator' || !isInOwnRoom) {
    return false;
  }
  switch (action) {
    case 'edit':
      return document.status !== 'published' || actor.allowSelfPublish;
    case 'publish':
      return actor.allowSelfPublish;
    case 'submit':
    case 'delete':
      return isAuthor;
    case 'return':
    case 'archive':
    case 'restore':
      return false;
  }
}

export function listDocumentActions(actor: DocumentActor, document: DocumentState): DocumentAction[] {
  return DOCUMENT_ACTIONS.filter(
    (action) => isActionValidForStatus(action, document) && isActionPermitted(action, actor, document),
  );
}
