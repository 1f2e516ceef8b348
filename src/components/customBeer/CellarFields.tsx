import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { suggestValues } from '../../domain/userData/knownValues';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { useFormField } from '../../hooks/userData/useFormField';
import { useKnownLocations } from '../../hooks/userData/useKnownValues';
import { DateField } from '../ui/DateField';
import { FieldRow, useFieldWidth } from '../ui/FieldRow';
import { CustomBeerField } from './CustomBeerField';
import { SuggestionChips } from './SuggestionChips';

/** Each fits its longest text: "Emplacement", and a date with its button. */
const MIN_FIELD_WIDTH = { location: 136, date: 176 };

/** The location and the drink-by date, in the enclosing form. */
export function CellarFields(): ReactNode {
  const { t } = useTranslation();
  const location = useFormField('location');
  const drinkByDate = useFormField('drinkByDate');
  const { isVeryNarrow } = useScreenLayout();
  const locations = useKnownLocations();
  const dateField = (
    <DateField
      label={t('cellar.drinkBy')}
      value={drinkByDate.value}
      onChange={drinkByDate.onChange}
      style={useFieldWidth(MIN_FIELD_WIDTH.date)}
    />
  );
  // The suggestions stay directly under the location, also when fields stack.
  return (
    <>
      <FieldRow>
        <CustomBeerField
          name="location"
          label={t('cellar.location')}
          autoCapitalize="sentences"
          selectTextOnFocus
          style={useFieldWidth(MIN_FIELD_WIDTH.location)}
        />
        {!isVeryNarrow && dateField}
      </FieldRow>
      <SuggestionChips
        suggestions={suggestValues(locations, location.value)}
        text={location.value}
        onSelect={location.onChange}
      />
      {isVeryNarrow && <FieldRow>{dateField}</FieldRow>}
    </>
  );
}
