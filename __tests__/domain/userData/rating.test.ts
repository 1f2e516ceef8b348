import { stepRating } from '../../../src/domain/userData/rating';

describe('stepRating', () => {
  test.each([
    [4, 1, 4.25],
    [4, -1, 3.75],
    [3.9, 1, 4],
    [3.9, -1, 3.75],
    [null, 1, 0.25],
    [0.25, -1, 0.25],
    [5, 1, 5],
  ])('steps %s by %s to %s', (rating, direction, expectedRating) => {
    expect(stepRating(rating, direction)).toBe(expectedRating);
  });
});
