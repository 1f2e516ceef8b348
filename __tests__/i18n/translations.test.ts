import { STYLE_FAMILIES } from '../../src/domain/catalog/styleFamilies';
import { findStyleFamily } from '../../src/domain/catalog/styleGuide';
import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';
import { fr } from '../../src/i18n/fr';

/** Every string of `translation` as a `[dotted key, text]` pair. */
function listStrings(translation, keyPrefix = '') {
  return Object.entries(translation).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : listStrings(value, `${keyPrefix}${key}.`),
  );
}

function getPlaceholdersByKey(translation) {
  return Object.fromEntries(
    listStrings(translation).map(([key, text]) => [
      key,
      (text.match(/{{.*?}}/g) ?? []).sort(),
    ]),
  );
}

describe('translations', () => {
  test.each(Object.entries({ fr, es }))(
    '%s has the keys and placeholders of en',
    (_language, translation) => {
      expect(getPlaceholdersByKey(translation)).toEqual(
        getPlaceholdersByKey(en),
      );
    },
  );

  describe.each(Object.entries({ en, fr, es }))('%s', (_name, translation) => {
    test('has no blank string', () => {
      expect(
        listStrings(translation).filter(([, text]) => text.trim() === ''),
      ).toEqual([]);
    });

    test('names each style so that it matches its own family', () => {
      const familyIds = STYLE_FAMILIES.map(family => family.id);

      const matchedIds = familyIds.map(
        id => findStyleFamily(translation.styleGuide[id].name)?.id,
      );

      expect(matchedIds).toEqual(familyIds);
    });
  });
});
