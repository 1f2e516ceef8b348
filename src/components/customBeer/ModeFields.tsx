import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrentCalendarDate } from '../../domain/calendarDate';
import type { AddMode } from '../../domain/userData/customBeerForm';
import { useFormField } from '../../hooks/userData/useFormField';
import { RatingInput } from '../beer/RatingInput';
import { Card } from '../ui/Card';
import { DateField } from '../ui/DateField';
import { FieldError } from '../ui/FieldError';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CellarFields } from './CellarFields';
import { QuantityField } from './QuantityField';

const ADD_MODES: AddMode[] = ['stock', 'tasted'];

/** "I have it" or "I tasted it". An edit has no such choice. */
export function ModeControl(): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useFormField('mode');
  if (value === 'edit') return null;
  return (
    <SegmentedControl
      label={t('customBeer.modeLabel')}
      segments={ADD_MODES.map(mode => ({
        value: mode,
        label: t(`customBeer.mode.${mode}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}

/** The stock fields or the tasting fields. An edit has neither. */
export function ModeFields(): ReactNode {
  const mode = useFormField('mode').value;
  if (mode === 'edit') return null;
  if (mode === 'tasted') return <TastingFields />;
  return (
    <>
      <QuantityField />
      <CellarFields />
    </>
  );
}

function TastingFields(): ReactNode {
  const { t } = useTranslation();
  const rating = useFormField('rating');
  const { value, onChange, errorMessage } = useFormField('tastedDate');
  return (
    <>
      <Card>
        <RatingInput rating={rating.value} onChange={rating.onChange} />
      </Card>
      <DateField
        label={t('notes.tastedDate')}
        value={value}
        maximumDate={getCurrentCalendarDate()}
        onChange={onChange}
      />
      {errorMessage && rating.value === null && (
        <FieldError message={errorMessage} />
      )}
    </>
  );
}
