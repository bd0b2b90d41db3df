// Builds a portfolio of 200 stories and 800 distinct photos, and prints its peak memory and the latency of
// concurrent requests. Usage: node test/measurePortfolio.ts <output.pdf>
import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createPhoto } from '@childcare/test-support/factories/media.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { createPortfolio } from '@childcare/test-support/factories/portfolios.ts';
import { startTestServer } from '@childcare/test-support/testServer.ts';
import { addCalendarDays } from '@childcare/core/dates/calendarDate.ts';
import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';
import sharp from 'sharp';

const STORY_COUNT = 200;
const STORY_PHOTO_COUNT = 4;
const PHOTO_NAMES = ['citrus-slices', 'creek', 'dandelions', 'honey-bee', 'paint-brushes'];
const BODY = 'Mia spotted a bee in the asters and called Noah over. They followed it along the fence. '.repeat(6);

/** No two indexes have the same source and hue, so the renderer cannot deduplicate the photos. */
async function addPhoto(server, document, child, index) {
  const [width, height] = index % 7 === 0 ? [768, 1024] : [1024, 768];
  const photo = await createPhoto(server, { document, children: [child], width, height, caption: `Photo ${index}` });
  await sharp(`dev/demo/photos/${PHOTO_NAMES[index % PHOTO_NAMES.length]}.jpg`)
    .resize(width, height)
    .modulate({ hue: Math.floor(index / PHOTO_NAMES.length) })
    .jpeg({ quality: 80 })
    .toFile(server.dependencies.mediaStorage.getPath(photo.storageKey.replace('.jpg', '.preview.jpg')));
}

/** The resident memory of this process, which is the server, and of its renderer. */
async function getResidentMegabytes() {
  const { stdout } = await promisify(execFile)('ps', ['-A', '-o', 'pid=,ppid=,rss=']);
  const processes = stdout.split('\n').map((line) => line.trim().split(/\s+/).map(Number));
  const ownProcesses = processes.filter(([pid, parentPid]) => pid === process.pid || parentPid === process.pid);
  return Math.round(ownProcesses.reduce((sum, [, , kilobytes]) => sum + kilobytes, 0) / 1024);
}

const server = await startTestServer();
const { educator, parent, ownChild } = await createTwoFamilies(server);
for (let storyIndex = 0; storyIndex < STORY_COUNT; storyIndex++) {
  const story = {
    title: `Where do the bees go? Part ${storyIndex + 1}`,
    occurredOn: addCalendarDays('2026-02-01', storyIndex),
  };
  const document = await createPublishedDocument(server, {
    author: educator,
    children: [ownChild],
    body: BODY,
    ...story,
  });
  const photoIndexes = Array.from({ length: STORY_PHOTO_COUNT }, (_, index) => storyIndex * STORY_PHOTO_COUNT + index);
  for (const photoIndex of photoIndexes) {
    await addPhoto(server, document, ownChild, photoIndex);
  }
}
await server.runJobs();

const api = server.createApiClient(parent);
const latenciesMs = [];
const memorySamples = [await getResidentMegabytes()];
const startedAt = performance.now();
let isBuilding = true;
const building = createPortfolio(server, { user: parent, child: ownChild }).finally(() => (isBuilding = false));
while (isBuilding) {
  const requestedAt = performance.now();
  await api.getProfile({});
  latenciesMs.push(Math.round(performance.now() - requestedAt));
  memorySamples.push(await getResidentMegabytes());
  await delay(50);
}
const durationSeconds = Math.round((performance.now() - startedAt) / 1000);
const { volumes } = await building;
const { link } = await api.getPortfolioLink({ volumeId: volumes[0].id, format: 'pdf' });
await writeFile(process.argv[2], (await fetch(server.url + link)).body);
latenciesMs.sort((first, second) => first - second);
console.log({
  volumes,
  durationSeconds,
  initialMegabytes: memorySamples[0],
  peakMegabytes: Math.max(...memorySamples),
  requestCount: latenciesMs.length,
  medianLatencyMs: latenciesMs[Math.floor(latenciesMs.length / 2)],
  maxLatencyMs: latenciesMs.at(-1),
});
await server.stop();
