import type { NoticeScope } from '@childcare/core/notices/notice.ts';
import type { Generated } from 'kysely';

export interface NoticeTables {
  notice: {
    id: string;
    orgId: string;
    authorId: string;
    scope: NoticeScope;
    scopeId: string;
    title: string;
    body: string;
    isImportant: boolean;
    readCount: Generated<number>;
    createdAt: Date;
    editedAt: Date | null;
    withdrawnAt: Date | null;
  };
  noticeRead: { orgId: string; noticeId: string; userId: string; readAt: Date };
}
