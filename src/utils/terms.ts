interface MonthRange {
  startMonth: string;
  endMonth: string;
}

/** The term that contains `month`, else the last one before it, else the first. */
export function findNearestTerm<Term extends MonthRange>(
  chronologicalTerms: readonly Term[],
  month: string,
): Term | undefined {
  const startedTerms = chronologicalTerms.filter((term) => term.startMonth <= month);
  return (
    startedTerms.find((term) => month <= term.endMonth) ??
    startedTerms.at(-1) ??
    chronologicalTerms[0]
  );
}
