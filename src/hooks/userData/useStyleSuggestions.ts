import { useTranslation } from 'react-i18next';

import { STYLE_FAMILIES } from '../../domain/catalog/styleFamilies';
import { createNameMatcher } from '../../domain/textMatcher';

const MAX_SUGGESTION_COUNT = 4;

/** The style guide's names that contain `text`, until one of them is chosen. */
export function useStyleSuggestions(text: string): string[] {
  const { t } = useTranslation();
  const names = STYLE_FAMILIES.map(({ id }) => t(`styleGuide.${id}.name`));
  if (text.trim() === '' || names.some(name => name === text)) return [];
  const matchesText = createNameMatcher(text);
  return names
    .filter(name => matchesText({ name }))
    .slice(0, MAX_SUGGESTION_COUNT);
}
