import type { TFunction } from 'i18next';

import { truncateText } from '../domain/text';
import type { ImportPlan } from '../domain/transfer/importPlan';
import type { ImportProblem } from '../domain/transfer/importProblem';
import { MISSING_VALUE } from './formatters';

// A file can hold a cell or a header row of any length.
const MAX_CELL_LENGTH = 40;
const MAX_HEADER_COUNT = 40;

function truncateCell(text: string): string {
  return truncateText(text, MAX_CELL_LENGTH);
}

export function formatHeaders(headers: readonly string[]): string {
  const items = headers.slice(0, MAX_HEADER_COUNT).map(truncateCell);
  if (headers.length > MAX_HEADER_COUNT) items.push('…');
  return items.join(', ') || MISSING_VALUE;
}

/** A plan with no beer is written only for its recovery copies. */
export function describeResult(t: TFunction, { beers }: ImportPlan): string {
  return beers.length > 0
    ? t('import.result.title', { count: beers.length })
    : t('import.recovery.imported');
}

export function describeProblem(t: TFunction, problem: ImportProblem): string {
  return t(`import.problems.${problem.kind}`, {
    row: 'rowNumber' in problem ? problem.rowNumber : '',
    column: 'column' in problem ? truncateCell(problem.column) : '',
    value: 'value' in problem ? truncateCell(problem.value) : '',
  });
}

/** What the import does about `problem`. */
export function describeEffect(t: TFunction, problem: ImportProblem): string {
  switch (problem.kind) {
    case 'missingName':
    case 'totalRow':
    case 'invalidQuantity':
    case 'misalignedRow':
    case 'invalidRecord':
      return t('import.effects.skipped');
    case 'foreignRow':
    case 'laterRecord':
    case 'duplicateBeer':
      return t(`import.effects.${problem.kind}`);
    case 'invalidValue':
    case 'valueWithoutStock':
      return t('import.effects.valueLeftOut');
    case 'textCut':
      return t('import.effects.textCut', { limit: problem.maxLength });
    case 'quantityCapped':
      return t('import.effects.quantityCapped', { limit: problem.maxQuantity });
    case 'ratingScale':
    case 'abvFractions':
      return t(`import.effects.${problem.kind}`, {
        column: truncateCell(problem.column),
      });
  }
}
