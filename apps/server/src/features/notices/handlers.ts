import type { noticeRoutes } from '@childcare/core/notices/routes.ts';
import type { Handlers } from '../../http/handler.ts';
import { getNotice, listNotices } from './readNotices.ts';
import { markNoticeRead, saveNotice, withdrawNotice } from './writeNotices.ts';

export const noticeHandlers: Handlers<typeof noticeRoutes> = {
  saveNotice,
  withdrawNotice,
  listNotices,
  getNotice,
  markNoticeRead,
};
