import type { ChildName } from '../people/child.ts';
import { listWordKeys } from './words.ts';

export interface IndexedChild extends ChildName {
  /** Given names of this child that match only together with the surname or its initial. */
  ambiguousNames?: readonly string[];
}

/** One way to write a child's name. */
export interface NameForm<Child> {
  child: Child;
  kind: 'given' | 'given_then_surname' | 'surname_then_given';
  isAmbiguous: boolean;
  /** The offsets in the form's key at which the stored name has a space, a hyphen or an apostrophe. */
  wordOffsets: number[];
  surnameInitials: string[];
}

export interface NameIndex<Child> {
  /** A form's key is the keys of its words, concatenated. */
  formsByKey: Map<string, NameForm<Child>[]>;
  keyPrefixes: Set<string>;
  exemptPhrases: string[][];
}

export function listGivenNames(child: ChildName): string[] {
  return child.preferredName ? [child.firstName, child.preferredName] : [child.firstName];
}

/** The word keys of the whole surname and, for Chen-Smith or van Dijk, of each of its parts. */
function listSurnameVariants({ lastName }: ChildName): string[][] {
  const variants = new Set([lastName, ...lastName.split(/[\s\p{Pd}]+/u)]);
  return [...variants].map(listWordKeys).filter((keys) => keys.length > 0);
}

function addForm<Child>(index: NameIndex<Child>, wordKeys: string[], form: Omit<NameForm<Child>, 'wordOffsets'>): void {
  const key = wordKeys.join('');
  const wordOffsets = wordKeys.map((_, wordIndex) => wordKeys.slice(0, wordIndex).join('').length);
  index.formsByKey.set(key, [...(index.formsByKey.get(key) ?? []), { ...form, wordOffsets }]);
  for (let length = 1; length <= key.length; length++) {
    index.keyPrefixes.add(key.slice(0, length));
  }
}

/** Prepares `children` for `findChildNameRanges`. One index serves any number of texts. */
export function createNameIndex<Child extends IndexedChild>(
  children: readonly Child[],
  exemptPhrases: readonly string[] = [],
): NameIndex<Child> {
  const index: NameIndex<Child> = {
    formsByKey: new Map(),
    keyPrefixes: new Set(),
    exemptPhrases: exemptPhrases.map(listWordKeys).filter((keys) => keys.length > 0),
  };
  const givenNameKeys = new Set(children.flatMap(listGivenNames).map((name) => listWordKeys(name).join('')));

  for (const child of children) {
    const surnames = listSurnameVariants(child);
    const surnameInitials = surnames.map((keys) => keys.join('').charAt(0));
    for (const givenName of listGivenNames(child)) {
      const given = listWordKeys(givenName);
      if (given.length === 0) {
        continue;
      }
      const form = { child, surnameInitials, isAmbiguous: false };
      addForm(index, given, {
        ...form,
        kind: 'given',
        isAmbiguous: child.ambiguousNames?.includes(givenName) ?? false,
      });
      for (const surname of surnames) {
        addForm(index, [...given, ...surname], { ...form, kind: 'given_then_surname' });
        // In "gave James Mia's hat", James is another child and not the surname of Mia James.
        if (!givenNameKeys.has(surname.join(''))) {
          addForm(index, [...surname, ...given], { ...form, kind: 'surname_then_given' });
        }
      }
    }
  }
  return index;
}
