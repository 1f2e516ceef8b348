import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormField } from '../../hooks/userData/useFormField';
import { useStyleSuggestions } from '../../hooks/userData/useStyleSuggestions';
import { FieldRow, useFieldWidth } from '../ui/FieldRow';
import { CustomBeerField } from './CustomBeerField';
import { SuggestionChips } from './SuggestionChips';

/** Each fits its longest label: "Alcohol %" or "Millésime", and "IBU". */
const MIN_FIELD_WIDTH = { default: 108, ibu: 68 };

type Props = { focusesVintage: boolean };

/** The style, the ABV, the IBU and the vintage. */
export function StyleFields({ focusesVintage }: Props): ReactNode {
  const { t } = useTranslation();
  const style = useFormField('style');
  const mode = useFormField('mode').value;
  const defaultWidth = useFieldWidth(MIN_FIELD_WIDTH.default);
  return (
    <>
      <CustomBeerField name="style" nextName="abv" label={t('beer.style')} />
      <SuggestionChips
        suggestions={useStyleSuggestions(style.value)}
        text={style.value}
        onSelect={style.onChange}
      />
      <FieldRow>
        <CustomBeerField
          name="abv"
          nextName="ibu"
          label={t('customBeer.abv')}
          inputMode="decimal"
          style={defaultWidth}
        />
        <CustomBeerField
          name="ibu"
          nextName="vintage"
          label={t('beer.ibu')}
          inputMode="numeric"
          style={useFieldWidth(MIN_FIELD_WIDTH.ibu)}
        />
        <CustomBeerField
          name="vintage"
          nextName={mode === 'stock' ? 'quantity' : undefined}
          label={t('customBeer.vintage')}
          inputMode="numeric"
          autoFocus={focusesVintage}
          style={defaultWidth}
        />
      </FieldRow>
    </>
  );
}
