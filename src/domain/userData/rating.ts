import { MAX_RATING } from '../../constants/userData';

export const RATING_STEP = 0.25;

/** The next multiple of `RATING_STEP` in `direction`: 3.9 gives 4 or 3.75. */
export function stepRating(rating: number | null, direction: 1 | -1): number {
  const roundToStep = direction === 1 ? Math.floor : Math.ceil;
  const stepCount = roundToStep((rating ?? 0) / RATING_STEP) + direction;
  return Math.min(Math.max(stepCount, 1) * RATING_STEP, MAX_RATING);
}
