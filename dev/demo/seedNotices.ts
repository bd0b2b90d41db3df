import type { NoticeScope } from '@childcare/core/notices/notice.ts';
import { randomUUID } from 'node:crypto';
import type { DemoContext } from './demoContext.ts';

interface DemoNotice {
  title: string;
  body: string;
  author: string;
  scope: NoticeScope;
  workdaysAgo: number;
  isImportant?: true;
  readers: string[];
}

// prettier-ignore
const NOTICES: DemoNotice[] = [
  {
    title: 'Family picnic next month', author: 'Helen Park', scope: 'org', workdaysAgo: 9,
    body: 'Join us in the garden from 4 pm on the first Friday of next month. Bring a rug and something to share.\n\nWe are a nut-free service, so please check the label.',
    readers: ['Sam Walker', 'Wei Chen', 'Dan Moore', 'Layla Aziz', 'Imran Khan', 'Hine Parata', 'Awa Diallo'],
  },
  {
    title: 'Car park closed for resurfacing', author: 'Helen Park', scope: 'service', workdaysAgo: 2, isImportant: true,
    body: 'The car park is closed all next week. Please park on the street and come in through the side gate, which we will open from 7 am.',
    readers: ['Jess Walker', 'Wei Chen', 'Dan Moore', 'Layla Aziz', 'Awa Diallo'],
  },
  {
    title: 'Hats on for bush kinder', author: 'Priya Nair', scope: 'room', workdaysAgo: 0,
    body: 'We are outside all morning this week. Please pack a broad-brimmed hat, a full water bottle and a change of socks.',
    readers: ['Wei Chen', 'Hine Parata', 'Imran Khan'],
  },
];

export async function seedNotices(demo: DemoContext): Promise<void> {
  const scopeIds = await demo
    .getServerContext()
    .database.selectFrom('room')
    .select(['id as room', 'serviceId as service', 'orgId as org'])
    .where('id', '=', demo.getId('Possums'))
    .executeTakeFirstOrThrow();
  for (const { title, body, author, scope, workdaysAgo, isImportant = false, readers } of NOTICES) {
    const noticeId = randomUUID();
    demo.setTime(demo.getWorkday(workdaysAgo), '08:15');
    await demo.getApi(author).saveNotice({ noticeId, scope, scopeId: scopeIds[scope], title, body, isImportant });
    demo.setTime(demo.getWorkday(workdaysAgo), '12:40');
    for (const reader of readers) {
      await demo.getApi(reader).markNoticeRead({ noticeId });
    }
  }
}
