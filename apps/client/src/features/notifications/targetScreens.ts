import type { NotificationTargetType } from '@childcare/core/notifications/notification.ts';
import type { ScreenTarget } from '../../navigation/screenParams';

/** The screen that a notification opens. */
export const TARGET_SCREENS: Record<NotificationTargetType, (targetId: string) => ScreenTarget> = {
  conversation: (conversationId) => ['Conversation', { conversationId }],
  daily_report: (attendanceId) => ['DailyReportLink', { attendanceId }],
  document: (docId) => ['Document', { docId }],
  form: (formId) => ['Form', { formId }],
  portfolio: (childId) => ['Portfolio', { childId }],
  notice: (noticeId) => ['Notice', { noticeId }],
};
