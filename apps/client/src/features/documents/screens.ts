import { ADMIN_ROLES, STAFF_ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { EditorScreen } from '../editor/EditorScreen';
import { FrameworkScreen } from '../frameworks/FrameworkScreen';
import { FrameworksScreen } from '../frameworks/FrameworksScreen';
import { TemplateScreen } from '../templates/TemplateScreen';
import { TemplatesScreen } from '../templates/TemplatesScreen';
import { ReviewQueueScreen } from './ReviewQueueScreen';

export const documentScreens = {
  // A banner that appears with each offline autosave would move the text under the caret.
  Editor: { component: EditorScreen, path: 'editor/:docId?', roles: STAFF_ROLES, hidesSyncBanner: true },
  ReviewQueue: { component: ReviewQueueScreen, path: 'review', roles: ADMIN_ROLES },
  Templates: { component: TemplatesScreen, path: 'settings/templates', roles: ADMIN_ROLES },
  Template: { component: TemplateScreen, path: 'settings/template/:templateId?', roles: ADMIN_ROLES },
  Frameworks: { component: FrameworksScreen, path: 'settings/frameworks', roles: ADMIN_ROLES },
  Framework: { component: FrameworkScreen, path: 'settings/frameworks/:frameworkId', roles: ADMIN_ROLES },
} satisfies ScreenTable;
