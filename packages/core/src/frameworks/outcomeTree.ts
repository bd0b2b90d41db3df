import type { Framework, Outcome } from './framework.ts';

export interface NestedOutcome extends Outcome {
  /** 0 for an outcome without a parent. */
  depth: number;
}

/** The outcomes in reading order: each one directly before its descendants. */
export function listNestedOutcomes(outcomes: Outcome[], parentId: string | null = null, depth = 0): NestedOutcome[] {
  return outcomes
    .filter((outcome) => outcome.parentOutcomeId === parentId)
    .flatMap((outcome) => [{ ...outcome, depth }, ...listNestedOutcomes(outcomes, outcome.id, depth + 1)]);
}

/** What an author can choose. Archiving a framework or an outcome also withdraws everything under it. */
export function listSelectableOutcomes(framework: Framework): NestedOutcome[] {
  return framework.archived ? [] : listNestedOutcomes(framework.outcomes.filter((outcome) => !outcome.archived));
}

/** The outcomes whose code and title contain every word of `searchText`. */
export function searchOutcomes<Item extends Outcome>(outcomes: Item[], searchText: string): Item[] {
  const words = searchText.toLowerCase().split(/\s+/);
  return outcomes.filter(({ code, title }) => words.every((word) => `${code} ${title}`.toLowerCase().includes(word)));
}
