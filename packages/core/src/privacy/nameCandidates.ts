import { object, type InferType } from 'yup';
import { idField, listField, stringField } from '../api/fields.ts';
import type { ChildName } from '../people/child.ts';
import { COMMON_WORDS } from './commonWords.ts';
import { listGivenNames, type IndexedChild } from './nameIndex.ts';
import { listWordKeys } from './words.ts';

/** A child of the service, with only what the name rule needs. */
export const serviceChildNameSchema = object({
  id: idField(),
  roomId: idField(),
  firstName: stringField(),
  lastName: stringField(),
  preferredName: stringField().nullable(),
  /** The child's given names that are also common words or names of staff. */
  ambiguousNames: listField(stringField()),
});

export type ServiceChildName = InferType<typeof serviceChildNameSchema>;

export interface NameCandidate extends IndexedChild {
  /** Null after the child was deleted; the name is then hidden from every family. */
  id: string | null;
}

export function addAmbiguousNames<Child extends ChildName>(
  children: readonly Child[],
  staffNames: readonly string[],
): (Child & { ambiguousNames: string[] })[] {
  const staffNameKeys = new Set(
    staffNames.flatMap((name) => name.split(/\s+/)).map((namePart) => listWordKeys(namePart).join('')),
  );
  function isAmbiguous(name: string): boolean {
    const key = listWordKeys(name).join('');
    return COMMON_WORDS.has(key) || staffNameKeys.has(key);
  }
  return children.map((child) => ({ ...child, ambiguousNames: listGivenNames(child).filter(isAmbiguous) }));
}

/** An ambiguous name counts on its own only for a child who is tagged or shares a room with a tagged child. */
export function selectNameCandidates(
  serviceChildren: readonly ServiceChildName[],
  taggedChildIds: readonly string[],
): NameCandidate[] {
  const taggedRoomIds = new Set(
    serviceChildren.filter((child) => taggedChildIds.includes(child.id)).map((child) => child.roomId),
  );
  return serviceChildren.map(({ id, roomId, firstName, lastName, preferredName, ambiguousNames }) => ({
    id,
    firstName,
    lastName,
    preferredName,
    ambiguousNames: taggedRoomIds.has(roomId) ? [] : ambiguousNames,
  }));
}
