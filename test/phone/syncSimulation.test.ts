// Runs the real outbox on three phones against the real server, under a seeded sequence of faults.
// SIMULATION_WRITE_COUNT and SIMULATION_SEED choose a longer or a different run.
import { createSimulatedPhone } from '@childcare/test-support/phone/simulatedPhone.ts';
import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createChild, createEducator, createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { createSeededRandom } from '@childcare/test-support/seededRandom.ts';
import { expect, test } from '@jest/globals';

const WRITE_COUNT = Number(process.env.SIMULATION_WRITE_COUNT ?? 240);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const PHONE_COUNT = 3;
const TARGET_COUNT = 12;
const TIMEOUT_MS = 180_000 + WRITE_COUNT * 300;
const DAY_MS = 86_400_000;
const STEPS_PER_DISRUPTION = 10;

async function createTargets() {
  const { room, educator } = await createTwoFamilies(server);
  const targets = [];
  for (let index = 0; index < TARGET_COUNT; index++) {
    const child = await createChild(server, { room });
    targets.push({ child, document: await createPublishedDocument(server, { author: educator, children: [child] }) });
  }
  return { room, targets };
}

async function runPhone(room, targets, seed) {
  const phone = await createSimulatedPhone(await createEducator(server, { rooms: [room] }), seed);
  const random = createSeededRandom(`steps:${seed}`);
  for (let stepIndex = 0; stepIndex < WRITE_COUNT / PHONE_COUNT; stepIndex++) {
    await random.pickItem([phone.addComment, phone.saveDraft, phone.recordAttendance])(random.pickItem(targets));
    if (random.getInteger(STEPS_PER_DISRUPTION) === 0) {
      const skewClock = () => phone.skewClock(random.getInteger(2 * DAY_MS) - DAY_MS);
      await random.pickItem([phone.restart, phone.toggleAirplaneMode, skewClock])();
    }
    await phone.limitBacklog();
  }
  await phone.sendRemainingWrites();
  return phone.compareWithServer();
}

test(
  `loses and duplicates none of ${WRITE_COUNT} writes (seed ${SEED})`,
  async () => {
    const { room, targets } = await createTargets();

    const results = await Promise.all(
      Array.from({ length: PHONE_COUNT }, (_, index) => runPhone(room, targets, SEED * PHONE_COUNT + index)),
    );

    const totals = Object.fromEntries(
      Object.keys(results[0]).map((key) => [key, results.reduce((sum, result) => sum + result[key], 0)]),
    );
    process.stdout.write(`Simulation: ${JSON.stringify(totals)}\n`);
    expect(totals).toMatchObject({ lostCount: 0, duplicatedCount: 0 });
    expect(
      Math.min(totals.droppedRequestCount, totals.lostResponseCount, totals.restartCount, totals.clockChangeCount),
    ).toBeGreaterThan(0);
  },
  TIMEOUT_MS,
);
