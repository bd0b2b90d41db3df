import { addCalendarDays } from '@childcare/core/dates/calendarDate.ts';
import { getWeekStart } from '@childcare/core/planning/followUp.ts';
import { randomUUID } from 'node:crypto';
import type { DemoContext } from './demoContext.ts';

interface DemoFollowUp {
  /** Days after this week's Monday. */
  dayOffset: number;
  source: string;
  title: string;
  notes: string;
  children: string[];
  outcomes: string[];
  documentedIn?: string;
}

// prettier-ignore
const FOLLOW_UPS: DemoFollowUp[] = [
  { dayOffset: 0, source: 'The very patient caterpillar watchers', title: 'Minibeast walk in the garden', children: ['Mia', 'Noah'], outcomes: ['EYLF-2.4', 'EYLF-4.1'],
    notes: 'Take the magnifying glasses. Let Mia choose where we look first.', documentedIn: 'Where do the bees go?' },
  { dayOffset: 1, source: 'Zara mixes a new green', title: 'Colour mixing with droppers', children: ['Zara', 'Ruby', 'Omar'], outcomes: ['EYLF-4.2'],
    notes: 'Three primary colours and ice trays. Ask Zara to predict each mix.' },
  { dayOffset: 2, source: 'Counting in two languages', title: 'Counting songs from home', children: [], outcomes: ['EYLF-1.3', 'EYLF-5.1'],
    notes: 'Linh’s family has lent us a recording in Vietnamese.' },
  { dayOffset: 3, source: 'Building a dam at bush kinder', title: 'Gutters and channels in the sandpit', children: ['Tama', 'Isla', 'Leo'], outcomes: ['EYLF-1.4', 'EYLF-4.2'], notes: '' },
  { dayOffset: 8, source: 'Where do the bees go?', title: 'Build a bee hotel', children: ['Mia', 'Noah', 'Jack'], outcomes: ['EYLF-2.4'],
    notes: 'Bamboo offcuts, twine and the small saw.' },
];

export async function seedPlanning(demo: DemoContext): Promise<void> {
  const today = demo.getWorkday(0);
  demo.setTime(today, '12:30');
  const api = demo.getApi('Priya Nair');
  for (const { dayOffset, source, title, notes, children, outcomes, documentedIn } of FOLLOW_UPS) {
    const followUpId = randomUUID();
    await api.saveFollowUp({
      followUpId,
      title,
      notes,
      roomId: demo.getId('Possums'),
      sourceDocId: demo.getId(source),
      plannedOn: addCalendarDays(getWeekStart(today), dayOffset),
      childIds: children.map(demo.getId),
      outcomeIds: outcomes.map(demo.getId),
    });
    if (documentedIn !== undefined) {
      await api.linkFollowUpDocument({ followUpId, docId: demo.getId(documentedIn) });
    }
  }
}
