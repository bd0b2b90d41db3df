import type { Ward } from '@childcare/core/accounts/profile.ts';
import type { JournalOutcomeCode } from '@childcare/core/journal/journal.ts';
import type { ReactElement } from 'react';

export type JournalChild = Pick<Ward, 'id' | 'firstName' | 'lastName' | 'preferredName' | 'birthDate' | 'roomId'>;

export interface JournalListProps {
  child: JournalChild;
  outcomeCode: JournalOutcomeCode | undefined;
  /** Scrolls with the list. */
  header: ReactElement;
}
