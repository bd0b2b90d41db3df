import type { ChildName } from '../people/child.ts';
import { createNameIndex } from './nameIndex.ts';
import { redactText } from './redactText.ts';

export interface RedactionChildren {
  visibleChildren: readonly ChildName[];
  hiddenChildren: readonly ChildName[];
}

/** Replaces each name of `hiddenChildren` in `text` with "a friend", unless it is also a name of `visibleChildren`. */
export function redactChildNames(text: string, { visibleChildren, hiddenChildren }: RedactionChildren): string {
  const index = createNameIndex([...visibleChildren, ...hiddenChildren]);
  return redactText(text, index, (child) => visibleChildren.includes(child)).text;
}
