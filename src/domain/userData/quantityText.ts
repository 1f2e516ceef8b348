import { MAX_QUANTITY, MIN_REFILL_QUANTITY } from '../../constants/userData';
import { parseWholeNumber } from './fieldParsers';

/** Adds `step` to typed text and clamps the result: "100" and -1 give "99". */
export function stepQuantityText(text: string, step: number): string {
  const quantity = (parseWholeNumber(text.trim()) ?? 0) + step;
  return String(
    Math.min(Math.max(quantity, MIN_REFILL_QUANTITY), MAX_QUANTITY),
  );
}
