import { useTranslation } from 'react-i18next';

import { STYLE_FAMILIES } from '../../domain/catalog/styleFamilies';
import {
  findKnownValue,
  getKnownValue,
  type KnownValue,
  suggestValues,
} from '../../domain/userData/knownValues';

/** The style guide's names that match `text`, until one of them is complete. */
export function useStyleSuggestions(text: string): KnownValue[] {
  const { t } = useTranslation();
  const styles = STYLE_FAMILIES.map(({ id }) =>
    getKnownValue(t(`styleGuide.${id}.name`)),
  );
  if (text.trim() === '' || findKnownValue(styles, text)) return [];
  return suggestValues(styles, text);
}
