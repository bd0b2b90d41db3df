import { randomUUID } from 'node:crypto';
import type { DemoContext } from './demoContext.ts';
import { getPicture } from './demoPictures.ts';

export async function seedHomePosts(demo: DemoContext): Promise<void> {
  const mediaId = randomUUID();
  demo.setTime(demo.getWorkday(5), '19:15');
  await demo.getApi('Sam Walker').createHomePost({
    docId: randomUUID(),
    childId: demo.getId('Mia'),
    text: 'Mia drew a plan for our garden and has been watering the seeds every morning. She wants to know if they can hear her singing.',
    mediaIds: [mediaId],
  });
  await demo.uploadMedia('Sam Walker', mediaId, await getPicture('garden'));
}
