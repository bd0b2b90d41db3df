import type { ChildCoverage, ReportOutcome } from './report.ts';

/** The customary short names of the five outcomes that EYLF and MTOP share. */
const OUTCOME_SHORT_NAMES = ['Identity', 'Community', 'Wellbeing', 'Learning', 'Communication'];
const MIN_SCALE_COUNT = 3;

export type CoverageLevel = 'none' | 'low' | 'medium' | 'high';

function findOutcomeNumber({ code }: ReportOutcome): string | undefined {
  return /^(?:EYLF|MTOP)-([1-5])$/.exec(code)?.[1];
}

/** "Identity" for EYLF-1, otherwise the outcome's title. */
export function getOutcomeName(outcome: ReportOutcome): string {
  return OUTCOME_SHORT_NAMES[Number(findOutcomeNumber(outcome)) - 1] ?? outcome.title;
}

/** "1 Identity" for EYLF-1, otherwise the outcome's title. */
export function getOutcomeLabel(outcome: ReportOutcome): string {
  return [findOutcomeNumber(outcome), getOutcomeName(outcome)].filter(Boolean).join(' ');
}

/** Returns a function that shades a count relative to the largest count of `children`. There is no target. */
export function createCoverageScale(children: ChildCoverage[]): (documentCount: number) => CoverageLevel {
  const maxCount = Math.max(MIN_SCALE_COUNT, ...children.flatMap((child) => child.documentCounts));
  return (documentCount) => {
    if (documentCount === 0) {
      return 'none';
    }
    if (documentCount * 3 <= maxCount) {
      return 'low';
    }
    return documentCount * 3 <= maxCount * 2 ? 'medium' : 'high';
  };
}
