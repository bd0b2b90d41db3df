import { ROLES, STAFF_ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { NoticeComposerScreen } from './NoticeComposerScreen';
import { NoticeScreen } from './NoticeScreen';
import { NoticesScreen } from './NoticesScreen';

export const noticeScreens = {
  Notices: { component: NoticesScreen, path: 'notices', roles: ROLES },
  Notice: { component: NoticeScreen, path: 'notices/:noticeId', roles: ROLES },
  NoticeComposer: { component: NoticeComposerScreen, path: 'notice-composer', roles: STAFF_ROLES },
} satisfies ScreenTable;
