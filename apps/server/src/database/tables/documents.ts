import type { DocumentStatus, DocumentType, StoredDocumentType } from '@childcare/core/documents/document.ts';
import type { MediaKind, UploadState } from '@childcare/core/media/media.ts';
import type { RichText } from '@childcare/core/richText/richText.ts';
import type { TemplateSection } from '@childcare/core/templates/template.ts';
import type { Generated, JSONColumnType } from 'kysely';

export interface DocumentTables {
  framework: {
    id: string;
    orgId: string;
    code: string;
    name: string;
    attribution: Generated<string>;
    sortIndex: number;
    archived: Generated<boolean>;
  };
  outcome: {
    id: string;
    orgId: string;
    frameworkId: string;
    parentOutcomeId: string | null;
    code: string;
    title: string;
    sortIndex: number;
    archived: Generated<boolean>;
  };
  template: {
    id: string;
    orgId: string;
    name: string;
    docType: DocumentType;
    bodySkeleton: JSONColumnType<TemplateSection[]>;
    archived: Generated<boolean>;
  };
  document: {
    id: string;
    orgId: string;
    roomId: string | null;
    authorId: string;
    templateId: string | null;
    type: StoredDocumentType;
    status: DocumentStatus;
    title: string;
    body: JSONColumnType<RichText>;
    staffOnly: Generated<boolean>;
    isHomePost: Generated<boolean>;
    staffNotes: Generated<string>;
    exemptPhrases: Generated<string[]>;
    returnNote: string | null;
    occurredOn: string;
    version: number;
    likeCount: Generated<number>;
    commentCount: Generated<number>;
    createdAt: Date;
    updatedAt: Date;
    publishedAt: Date | null;
  };
  documentChild: { orgId: string; docId: string; childId: string; publishedAt: Date | null };
  documentOutcome: { orgId: string; docId: string; outcomeId: string };
  documentLink: { orgId: string; docId: string; linkedUserId: string | null; linkedRoomId: string | null };
  media: {
    id: string;
    orgId: string;
    docId: string;
    kind: MediaKind;
    caption: Generated<string>;
    fileName: string | null;
    showsChildren: Generated<boolean>;
    hasAutomaticTags: Generated<boolean>;
    hasBeenShared: Generated<boolean>;
    sortIndex: number;
    uploadState: Generated<UploadState>;
    storageKey: string | null;
    width: Generated<number>;
    height: Generated<number>;
    bytes: Generated<number>;
    thumbhash: string | null;
  };
  mediaChild: { orgId: string; mediaId: string; childId: string };
}
