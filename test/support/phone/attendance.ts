import { expect } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { getSydneyTimestamp, listAttendanceRows } from '../factories/attendance.ts';
import { createTwoFamilies } from '../factories/people.ts';
import { server } from './testPhone.ts';

export function setSydneyTime(time, date?) {
  return server.clock.setTime(getSydneyTimestamp(time, date));
}

/** Mia's and Noah's room, at 9:41 on Tuesday 9 March 2027. */
export async function createRoomOnTuesday() {
  await setSydneyTime('09:41');
  const { ownChild: mia, otherChild: noah, ...fixture } = await createTwoFamilies(server);
  return { ...fixture, mia, noah };
}

export function findTile(name) {
  return screen.findByRole('button', { name });
}

export function waitForRows(child, expectedRows) {
  return waitFor(async () => expect(await listAttendanceRows(server, child)).toMatchObject(expectedRows));
}
