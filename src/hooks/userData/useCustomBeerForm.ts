import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { MIN_REFILL_QUANTITY } from '../../constants/userData';
import { getCurrentCalendarDate } from '../../domain/calendarDate';
import {
  type CustomBeerFormInput,
  type CustomBeerFormOptions,
  type CustomBeerFormOutput,
  customBeerFormSchema,
} from '../../domain/userData/customBeerForm';
import { useFormatters } from '../ui/useFormatters';
import { useValidatedForm } from '../ui/useValidatedForm';
import { type DuplicatePrompt, useSaveCustomBeer } from './useSaveCustomBeer';
import { useUserBeer } from './useUserBeers';

export type SavedBeer = { beerId: string; mode: CustomBeerFormInput['mode'] };

type CustomBeerForm = {
  form: UseFormReturn<CustomBeerFormInput, unknown, CustomBeerFormOutput>;
  hasChanges: boolean;
  /** The number of beers that `saveAndAddAnother` has saved. */
  savedCount: number;
  duplicatePrompt: DuplicatePrompt | null;
  /** Resolves to null if a field is invalid, or if nothing was written. */
  saveAndFinish: () => Promise<SavedBeer | null>;
  /** After a write, resets all but the mode, brewery, location and tasted date. */
  saveAndAddAnother: () => Promise<boolean>;
};

const BLANK_FIELDS = {
  name: '',
  style: '',
  abv: '',
  ibu: '',
  vintage: '',
  srm: null,
  quantity: String(MIN_REFILL_QUANTITY),
  drinkByDate: null,
  rating: null,
};

function useInitialFields({
  beer,
  template,
  name = '',
  mode = 'stock',
}: CustomBeerFormOptions): CustomBeerFormInput {
  const { formatEditableNumber } = useFormatters();
  const source = beer ?? template;
  const entry = useUserBeer(source?.id ?? '')?.entry;
  const formatField = (value: number | null = null) =>
    value === null ? '' : formatEditableNumber(value);
  return {
    ...BLANK_FIELDS,
    mode: beer ? 'edit' : mode,
    name: source?.name ?? name,
    breweryName: source?.breweryName ?? '',
    style: source?.style ?? '',
    abv: formatField(source?.abv),
    ibu: formatField(source?.ibu),
    vintage: formatField(beer?.vintage),
    srm: source?.srm ?? null,
    location: entry?.location ?? '',
    tastedDate: getCurrentCalendarDate(),
  };
}

export function useCustomBeerForm(
  options: CustomBeerFormOptions,
): CustomBeerForm {
  const { form, validateFields } = useValidatedForm(
    customBeerFormSchema,
    useInitialFields(options),
  );
  const { saveBeer, duplicatePrompt } = useSaveCustomBeer(options.beer);
  const [savedBeers, setSavedBeers] = useState<SavedBeer[]>([]);
  const hasChanges = Object.entries(form.formState.dirtyFields).some(
    ([field, isDirty]) => isDirty && field !== 'mode',
  );

  async function saveFields(): Promise<SavedBeer | null> {
    const fields = await validateFields();
    if (!fields) return null;
    const beerId = await saveBeer(fields);
    // The keyboard would hide the toast that reports a failure.
    if (beerId === null) Keyboard.dismiss();
    return beerId === null ? null : { beerId, mode: fields.mode };
  }

  async function saveAndFinish(): Promise<SavedBeer | null> {
    // An untouched form after "Save and add another" has nothing to save.
    return (!hasChanges && savedBeers.at(-1)) || saveFields();
  }

  async function saveAndAddAnother(): Promise<boolean> {
    const savedBeer = await saveFields();
    if (!savedBeer) return false;
    setSavedBeers([...savedBeers, savedBeer]);
    // Without `keepFieldsRef`, `setFocus` finds no field after a reset.
    form.reset(
      { ...form.getValues(), ...BLANK_FIELDS },
      { keepFieldsRef: true },
    );
    form.setFocus('name');
    return true;
  }

  return {
    form,
    hasChanges,
    savedCount: savedBeers.length,
    duplicatePrompt,
    saveAndFinish,
    saveAndAddAnother,
  };
}
