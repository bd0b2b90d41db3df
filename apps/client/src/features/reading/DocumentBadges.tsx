import {
  DOCUMENT_TYPE_LABELS,
  type DocumentStatus,
  type StoredDocumentType,
} from '@childcare/core/documents/document.ts';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Eye from 'lucide-react-native/icons/eye';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge';
import type { Tone } from '../../ui/tokens';

export const DOCUMENT_TYPE_APPEARANCES: Record<StoredDocumentType, { icon: LucideIcon; tone: Tone }> = {
  learning_story: { icon: BookOpen, tone: 'violet' },
  observation: { icon: Eye, tone: 'blue' },
  daily_update: { icon: Sun, tone: 'amber' },
  reflection: { icon: Lightbulb, tone: 'rose' },
  parent_input: { icon: HeartHandshake, tone: 'green' },
};

export const DOCUMENT_STATUS_LABELS: Record<DocumentStatus, string> = {
  draft: 'Draft',
  submitted: 'Submitted',
  published: 'Published',
  archived: 'Archived',
};

export function DocumentTypeBadge({ type }: { type: StoredDocumentType }): ReactElement {
  return <Badge label={DOCUMENT_TYPE_LABELS[type]} {...DOCUMENT_TYPE_APPEARANCES[type]} />;
}

interface StatusProps {
  status: DocumentStatus;
  staffOnly: boolean;
  isReturned: boolean;
  hasChildren: boolean;
}

/** Why families cannot read a document. It renders nothing when they can. */
export function DocumentStatusBadge({ status, staffOnly, isReturned, hasChildren }: StatusProps): ReactElement | null {
  const staffOnlyBadge = <Badge label="Staff only" icon={Lock} />;
  switch (status) {
    case 'draft':
      return isReturned ? <Badge label="Returned" tone="rose" /> : <Badge label={DOCUMENT_STATUS_LABELS.draft} />;
    case 'submitted':
      return staffOnly && !hasChildren ? (
        staffOnlyBadge
      ) : (
        <Badge label={DOCUMENT_STATUS_LABELS.submitted} tone="amber" />
      );
    case 'published':
      return staffOnly ? staffOnlyBadge : null;
    case 'archived':
      return <Badge label={DOCUMENT_STATUS_LABELS.archived} />;
  }
}
