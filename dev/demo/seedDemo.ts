import type { ServerOptions } from '@childcare/server/createServer.ts';
import { createDemoContext } from './demoContext.ts';
import { seedAttendance } from './seedAttendance.ts';
import { seedCare } from './seedCare.ts';
import { seedDocuments } from './seedDocuments.ts';
import { seedEngagement } from './seedEngagement.ts';
import { seedForms } from './seedForms.ts';
import { seedHomePosts } from './seedHomePosts.ts';
import { seedMessages } from './seedMessages.ts';
import { seedNotices } from './seedNotices.ts';
import { seedPeople } from './seedPeople.ts';
import { seedPlanning } from './seedPlanning.ts';
import { seedServiceDevices } from './seedServiceDevices.ts';

/** Creates a centre and a family day care with six weeks of history, dated relative to today. */
export async function seedDemo(options: ServerOptions): Promise<void> {
  const demo = await createDemoContext(options);
  try {
    await seedPeople(demo);
    await seedServiceDevices(demo);
    await seedAttendance(demo);
    await seedCare(demo);
    await seedDocuments(demo);
    await seedPlanning(demo);
    await seedEngagement(demo);
    await seedForms(demo);
    await seedHomePosts(demo);
    await seedNotices(demo);
    await seedMessages(demo);
  } finally {
    await demo.close();
  }
}
