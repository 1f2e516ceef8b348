import {
  createQuery,
  getQueryKey,
} from '../../../src/domain/catalog/catalogQuery';
import { buildFilters } from '../../support/builders';

describe('getQueryKey', () => {
  test('joins the type and the value', () => {
    expect(getQueryKey(createQuery('style', 'IPA'))).toBe('style:IPA');
  });

  test('differs by type, value, sort and each range', () => {
    const queries = [
      createQuery('search', 'IPA'),
      createQuery('style', 'Stout'),
      ...[{}, { sort: 'abvAscending' }, { abv: 'low' }, { ibu: 'low' }].map(
        fields => createQuery('style', 'IPA', buildFilters(fields)),
      ),
    ];

    expect(new Set(queries.map(getQueryKey)).size).toBe(queries.length);
  });
});
