import { sortNewestFirst } from '../../src/domain/timestamp';
import { getIds, TIMESTAMP } from '../support/builders';

describe('sortNewestFirst', () => {
  test('orders by createdAt and not by updatedAt', () => {
    const items = [
      { id: 'new', createdAt: TIMESTAMP, updatedAt: TIMESTAMP },
      {
        id: 'old',
        createdAt: '2026-01-01T00:00:00.000Z',
        updatedAt: '2028-01-01T00:00:00.000Z',
      },
    ];

    expect(getIds(sortNewestFirst(items))).toEqual(['new', 'old']);
  });

  test('puts the later of two items from one millisecond first', () => {
    const items = ['first', 'second'].map(id => ({ id, createdAt: TIMESTAMP }));

    expect(getIds(sortNewestFirst(items))).toEqual(['second', 'first']);
  });
});
