/**
 * Cells that export prefixes with an apostrophe, so that a spreadsheet shows
 * them as text. Text that already looks escaped is included, which makes
 * `unescapeFormula` the exact inverse.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell[0] === "'" && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
