import { PARENT_ROLES, STAFF_ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { ChildJournalScreen } from './ChildJournalScreen';
import { JournalScreen } from './JournalScreen';

export const journalScreens = {
  Journal: { component: JournalScreen, path: 'journal', roles: PARENT_ROLES },
  ChildJournal: { component: ChildJournalScreen, path: 'children/:childId/journal', roles: STAFF_ROLES },
} satisfies ScreenTable;
