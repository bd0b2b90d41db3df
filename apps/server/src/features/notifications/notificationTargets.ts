import { NOTIFICATION_TARGET_TYPES, type NotificationTargetType } from '@childcare/core/notifications/notification.ts';
import { sql, type RawBuilder } from 'kysely';
import type { Viewer } from '../../access/actor.ts';
import { isUnrestrictedWard } from '../../access/care.ts';
import { isConversationVisible } from '../../access/conversations.ts';
import { isDocumentVisible } from '../../access/documents.ts';
import { isAssignmentVisible } from '../../access/forms.ts';
import { isNoticeVisible } from '../../access/notices.ts';
import { isPortfolioOffered } from '../../access/portfolios.ts';
import { isAnyOf } from '../../access/predicate.ts';

interface TargetDefinition {
  /** The target's screen in the web app, for the link in an e-mail. */
  getPath(targetId: string): string;
  /** Selects one line about `notification.target_id` for the list, and no row when `viewer` may not open it. */
  selectSubject(viewer: Viewer): RawBuilder<string | null>;
}

const childName = sql`coalesce(child.preferred_name, child.first_name)`;

/** A title can name another child, so a parent gets their own children's names instead. */
function selectDocumentSubject(viewer: Viewer): RawBuilder<string> {
  return viewer.role === 'parent'
    ? sql`(
        select 'About ' || string_agg(${childName}, ' and ' order by ${childName})
        from document_child join child on child.id = document_child.child_id
        where document_child.doc_id = document.id and ${isAnyOf('child.id', viewer.childIds)}
      )`
    : sql`document.title`;
}

export const NOTIFICATION_TARGETS: Record<NotificationTargetType, TargetDefinition> = {
  conversation: {
    getPath: (conversationId) => `messages/${conversationId}`,
    selectSubject: (viewer) => sql`
      select 'About ' || ${childName} from conversation join child on child.id = conversation.child_id
      where conversation.id = notification.target_id and ${isConversationVisible(viewer)}`,
  },
  daily_report: {
    getPath: (attendanceId) => `daily-reports/${attendanceId}`,
    selectSubject: (viewer) => sql`
      select 'About ' || ${childName} from attendance join child on child.id = attendance.child_id
      where attendance.id = notification.target_id and ${isUnrestrictedWard(viewer)}`,
  },
  document: {
    getPath: (docId) => `documents/${docId}`,
    selectSubject: (viewer) => sql`
      select ${selectDocumentSubject(viewer)} from document
      where document.id = notification.target_id and ${isDocumentVisible(viewer)}`,
  },
  form: {
    getPath: (formId) => `forms/${formId}`,
    selectSubject: (viewer) => sql`
      select form.title from form where form.id = notification.target_id
        and exists (select from form_assignment where form_id = form.id and ${isAssignmentVisible(viewer)})`,
  },
  portfolio: {
    getPath: (childId) => `children/${childId}/portfolio`,
    // The notification is created with the offer, so it stays listed until the offer is withdrawn.
    selectSubject: (viewer) => sql`
      select 'About ' || ${childName} from child
      where child.id = notification.target_id and ${isPortfolioOffered(viewer, sql<Date>`notification.created_at`)}`,
  },
  notice: {
    getPath: (noticeId) => `notices/${noticeId}`,
    selectSubject: (viewer) => sql`
      select notice.title from notice where notice.id = notification.target_id and ${isNoticeVisible(viewer)}`,
  },
};

/** The subject of the `notification` row. It is null when `viewer` may not open the target. */
export function selectSubject(viewer: Viewer): RawBuilder<string | null> {
  const branches = NOTIFICATION_TARGET_TYPES.map(
    (type) => sql`when ${type} then (${NOTIFICATION_TARGETS[type].selectSubject(viewer)})`,
  );
  return sql`(case notification.target_type ${sql.join(branches, sql` `)} end)`;
}
