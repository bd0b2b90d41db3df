import { addCalendarDays } from '@childcare/core/dates/calendarDate.ts';
import { randomUUID } from 'node:crypto';
import type { DemoContext } from './demoContext.ts';

type DemoMessage = [workdaysAgo: number, time: string, sender: 'staff' | 'parent', text: string];

interface DemoConversation {
  staff: string;
  parent: string;
  child: string;
  /** Each message is read when the answer is written, and the last ones only if this is set. */
  isRead?: boolean;
  messages: DemoMessage[];
}

// prettier-ignore
const CONVERSATIONS: DemoConversation[] = [
  { staff: 'Helen Park', parent: 'Sam Walker', child: 'Mia', isRead: true, messages: [
    [9, '12:15', 'parent', 'Hi Helen, is there any chance of adding Fridays for Mia next term?'],
    [9, '14:40', 'staff', 'There is! I have pencilled her in and will confirm by the end of the month.'],
  ] },
  { staff: 'Priya Nair', parent: 'Dan Moore', child: 'Evie', isRead: true, messages: [
    [4, '15:20', 'staff', 'Evie’s sun hat has turned up in the sandpit. It is on her hook.'],
    [4, '16:02', 'parent', 'That’s the third one this summer. Thank you!'],
  ] },
  { staff: 'Helen Park', parent: 'Imran Khan', child: 'Zara', messages: [
    [1, '11:05', 'parent', 'We are overseas for two weeks next month. Is there a form for Zara’s absence?'],
  ] },
  { staff: 'Priya Nair', parent: 'Sam Walker', child: 'Mia', isRead: true, messages: [
    [1, '15:10', 'staff', 'Mia’s spare clothes are running low. Could you pop some in her bag?'],
    [1, '15:32', 'parent', 'Will do, thanks for letting me know.'],
    [0, '08:52', 'parent', 'Morning! She was up a few times last night, so she may need an early rest.'],
    [0, '08:53', 'parent', 'Nan is collecting Mia today, around 3:30.'],
    [0, '09:36', 'staff', 'Thanks Sam. She has settled in happily and is out in the garden.'],
  ] },
  { staff: 'Mele Fonua', parent: 'Sam Walker', child: 'Lachie', messages: [
    [0, '12:20', 'staff', 'Lachie took six steps across the mat this morning, then gave himself a clap!'],
  ] },
  { staff: 'Priya Nair', parent: 'Wei Chen', child: 'Noah', messages: [
    [0, '13:05', 'parent', 'Noah has the dentist tomorrow, so we’ll be in at about 10.'],
    [0, '13:06', 'parent', 'Could you save him some morning tea?'],
  ] },
];

async function seedConversation(demo: DemoContext, conversation: DemoConversation): Promise<void> {
  const { staff, parent, child, isRead, messages } = conversation;
  const { conversationId } = await demo
    .getApi(staff)
    .startConversation({ userId: demo.getId(parent), childId: demo.getId(child) });
  const markRead = (name: string): Promise<object> =>
    demo.getApi(name).markConversationRead({ conversationId, sequenceNumber: messages.length });

  for (const [workdaysAgo, time, sender, text] of messages) {
    demo.setTime(demo.getWorkday(workdaysAgo), time);
    await markRead(conversation[sender]);
    await demo.getApi(conversation[sender]).sendMessage({ conversationId, messageId: randomUUID(), text });
  }
  if (isRead) {
    await Promise.all([markRead(staff), markRead(parent)]);
  }
}

/** Leaves only the last two days' notifications unread, as they would be for people who use the app. */
async function markOldNotificationsRead(demo: DemoContext): Promise<void> {
  demo.setTime(addCalendarDays(demo.getWorkday(0), -2), '00:00');
  const { database, now } = demo.getServerContext();
  await database.updateTable('notification').set({ readAt: now }).where('createdAt', '<', now).execute();
}

export async function seedMessages(demo: DemoContext): Promise<void> {
  for (const conversation of CONVERSATIONS) {
    await seedConversation(demo, conversation);
  }
  await markOldNotificationsRead(demo);
}
