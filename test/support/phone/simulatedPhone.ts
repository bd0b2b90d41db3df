import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { attendanceWrite } from '../../../apps/client/src/features/attendance/attendanceWrite.ts';
import { buildAttendanceEvent } from '../factories/attendance.ts';
import { createSeededRandom } from '../seededRandom.ts';
import { queueComment, queueDraft, startSyncing } from './syncingPhone.ts';
import { createTestPhone, server } from './testPhone.ts';

const MAX_BACKLOG_COUNT = 150;
const POLL_INTERVAL_MS = 20;
const FAULTS = ['dropRequest', 'loseResponse', ...Array(14).fill(null)];

function countDifferences(expectedValues, storedValues) {
  const storedSet = new Set(storedValues);
  return {
    lost: expectedValues.filter((value) => !storedSet.has(value)).length,
    duplicated: storedValues.length - storedSet.size,
  };
}

/** A phone on a faulty network that remembers each write it confirmed to `educator`. */
export async function createSimulatedPhone(educator, seed) {
  const phone = createTestPhone();
  let services = await startSyncing(phone, educator);
  const random = createSeededRandom(`faults:${seed}`);
  const counts = { writeCount: 0, droppedRequestCount: 0, lostResponseCount: 0, restartCount: 0, clockChangeCount: 0 };
  const commentTexts = [];
  const handoverNames = [];
  const draftsByChildId = new Map();
  // The titles that reached the server, by request path. Each must raise the draft's version exactly once.
  const sentTitlesByPath = new Map();
  const createText = () => `Write ${++counts.writeCount}`;

  phone.network.intercept = async ({ method, path, body }, forward) => {
    const fault = path === '/health' ? null : random.pickItem(FAULTS);
    if (fault === 'dropRequest') {
      counts.droppedRequestCount++;
      throw new TypeError('the request was dropped');
    }
    if (method === 'PUT' && /^\/documents\/[^/]+$/.test(path)) {
      sentTitlesByPath.set(path, (sentTitlesByPath.get(path) ?? new Set()).add(JSON.parse(body).title));
    }
    const response = await forward();
    if (fault === 'loseResponse') {
      counts.lostResponseCount++;
      throw new TypeError('the response was lost');
    }
    return response;
  };

  /** A refused write is never sent, so it is left out here and counts as lost. */
  async function sendUntilBacklogIs(maxCount) {
    phone.network.setAirplaneMode(false);
    while (services.outbox.listEntries(educator.id).filter(({ status }) => status !== 'failed').length > maxCount) {
      await delay(POLL_INTERVAL_MS);
    }
  }

  async function listStoredValues(table, column, userColumn) {
    const rows = await server.database.selectFrom(table).select(column).where(userColumn, '=', educator.id).execute();
    return rows.map((row) => row[column]);
  }

  return {
    async addComment({ document }) {
      commentTexts.push(createText());
      await queueComment(services, educator, document.id, commentTexts.at(-1));
    },
    async recordAttendance({ child }) {
      handoverNames.push(createText());
      const details = { handoverName: handoverNames.at(-1), writtenAt: services.serverClock.getNow().toISOString() };
      const input = buildAttendanceEvent(
        child,
        handoverNames.length % 2 ? 'sign_in' : 'sign_out',
        handoverNames.length % 2 ? '08:00' : '15:00',
        details,
      );
      await services.outbox.enqueue(educator.id, attendanceWrite, input, { label: 'Attendance' });
    },
    async saveDraft({ child }) {
      const draft = { docId: draftsByChildId.get(child.id)?.docId ?? randomUUID(), title: createText() };
      draftsByChildId.set(child.id, draft);
      await queueDraft(services, educator, { children: [child], ...draft });
    },

    async restart() {
      counts.restartCount++;
      services = await startSyncing(phone);
    },
    toggleAirplaneMode: () => phone.network.setAirplaneMode(!phone.network.isAirplaneMode),
    skewClock(clockSkewMs) {
      counts.clockChangeCount++;
      phone.clockSkewMs = clockSkewMs;
    },

    /** Yields to the sender, and waits for it when the queue is long. */
    async limitBacklog() {
      await delay(POLL_INTERVAL_MS);
      if (services.outbox.listEntries(educator.id).length > MAX_BACKLOG_COUNT) {
        await sendUntilBacklogIs(MAX_BACKLOG_COUNT / 2);
      }
    },
    sendRemainingWrites: () => sendUntilBacklogIs(0),

    async compareWithServer() {
      const storedDrafts = await server.database
        .selectFrom('document')
        .select(['id', 'title', 'version'])
        .where('authorId', '=', educator.id)
        .execute();
      const differences = [
        countDifferences(commentTexts, await listStoredValues('comment', 'text', 'authorId')),
        countDifferences(handoverNames, await listStoredValues('attendanceEvent', 'handoverName', 'recordedBy')),
        countDifferences(
          [...draftsByChildId.values()].map(({ title }) => title),
          storedDrafts.map(({ title }) => title),
        ),
        ...storedDrafts.map(({ id, version }) => {
          const extraSaveCount = version - sentTitlesByPath.get(`/documents/${id}`).size;
          return { lost: Math.max(0, -extraSaveCount), duplicated: Math.max(0, extraSaveCount) };
        }),
      ];
      const sum = (key) => differences.reduce((total, difference) => total + difference[key], 0);
      return { ...counts, lostCount: sum('lost'), duplicatedCount: sum('duplicated') };
    },
  };
}
