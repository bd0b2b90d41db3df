import { randomUUID } from 'node:crypto';
import type { DemoContext } from './demoContext.ts';

type DemoComment = [author: string, text: string];

/** By document title. Each thread is a comment and its replies. */
// prettier-ignore
const THREADS: Record<string, DemoComment[][]> = {
  'Where do the bees go?': [
    [['Sam Walker', 'She has been drawing bees all week!'], ['Priya Nair', 'Please bring one in. Mia and Noah are planning a bee wall.']],
    [['Wei Chen', 'So that is why we had to stop at every flower on the way in.']],
  ],
  'Sour, sweet and in between': [
    [['Priya Nair', 'We have more lemons than we can use. Help yourself from the basket by the door.']],
    [['Layla Aziz', 'Omar sorted our fruit bowl after dinner.']],
    [['Dan Moore', 'Twice! She won’t touch it at home.'], ['Priya Nair', 'She was very proud of her sour face.']],
  ],
  'Zara mixes a new green': [[['Imran Khan', 'The recipe is on our fridge now. Thank you for noticing this.']]],
  'Building a dam at bush kinder': [
    [['Hine Parata', 'That explains the socks.'], ['Tom Becker', 'Sorry about those! Tama was in charge of the deep end.']],
    [['Sam Walker', 'We followed the rain from our gutter to the drain. Mia thinks it goes to the tadpoles.']],
  ],
  'Everyone in my house': [[['Jess Walker', 'I have never looked so tall. This one is going in a frame.']]],
  'Paint between the fingers': [
    [['Sam Walker', 'He is usually so unsure about messy hands. What a big step.'], ['Mele Fonua', 'He took his time and decided for himself.']],
  ],
};

async function seedLikesAndReads(demo: DemoContext): Promise<void> {
  const readers = await demo
    .getServerContext()
    .database.selectFrom('document')
    .innerJoin('documentChild', 'documentChild.docId', 'document.id')
    .innerJoin('guardianship', 'guardianship.childId', 'documentChild.childId')
    .innerJoin('appUser', 'appUser.id', 'guardianship.parentId')
    .select(['document.id as docId', 'document.occurredOn', 'document.title', 'appUser.name'])
    .distinct()
    .where('document.status', '=', 'published')
    .where('document.staffOnly', '=', false)
    .where('appUser.joinedAt', 'is not', null)
    .where('appUser.orgId', '=', (eb) => eb.selectFrom('room').select('orgId').where('id', '=', demo.getId('Possums')))
    .orderBy('document.title')
    .orderBy('appUser.name')
    .execute();
  for (const [index, { docId, occurredOn, title, name }] of readers.entries()) {
    const hasCommented = THREADS[title]?.flat().some(([author]) => author === name);
    // Most guardians read, and most readers like.
    if (hasCommented || index % 5 !== 0) {
      demo.setTime(occurredOn, `17:${10 + ((index * 7) % 50)}`);
      await demo.getApi(name).markDocumentRead({ docId });
      if (index % 4 !== 0) {
        await demo.getApi(name).likeDocument({ docId });
      }
    }
  }
}

async function seedThreads(demo: DemoContext, title: string, threads: DemoComment[][]): Promise<void> {
  const docId = demo.getId(title);
  const { occurredOn } = await demo.getApi('Helen Park').getDocument({ docId });
  let minute = 10;
  for (const thread of threads) {
    let parentCommentId: string | null = null;
    for (const [author, text] of thread) {
      const commentId = randomUUID();
      minute += 7;
      demo.setTime(occurredOn, `18:${minute}`);
      await demo.getApi(author).addComment({ docId, commentId, text, parentCommentId });
      parentCommentId = commentId;
    }
  }
}

export async function seedEngagement(demo: DemoContext): Promise<void> {
  await seedLikesAndReads(demo);
  for (const [title, threads] of Object.entries(THREADS)) {
    await seedThreads(demo, title, threads);
  }
}
