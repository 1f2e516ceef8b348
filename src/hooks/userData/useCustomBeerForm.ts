import { type Control, type ResolverResult, useForm } from 'react-hook-form';

import { MIN_REFILL_QUANTITY } from '../../constants/userData';
import type { BeerSummary } from '../../domain/catalog/beer';
import {
  type CustomBeerFormInput,
  type CustomBeerFormOutput,
  customBeerFormSchema,
} from '../../domain/userData/customBeerForm';
import { useFormatters } from '../ui/useFormatters';
import { useCustomBeerActions } from './useCustomBeerActions';

export type CustomBeerControl = Control<
  CustomBeerFormInput,
  unknown,
  CustomBeerFormOutput
>;

type CustomBeerForm = {
  control: CustomBeerControl;
  hasChanges: boolean;
  /** Resolves to false if a field is invalid or the write fails. */
  save: () => Promise<boolean>;
};

// @hookform/resolvers would bundle a second copy of react-hook-form.
function validateForm(
  input: CustomBeerFormInput,
): ResolverResult<CustomBeerFormInput, CustomBeerFormOutput> {
  const result = customBeerFormSchema.safeParse(input);
  if (result.success) return { values: result.data, errors: {} };
  const errors = result.error.issues.map(({ path, code, message }) => [
    path[0],
    { type: code, message },
  ]);
  return { values: {}, errors: Object.fromEntries(errors) };
}

/** Edits `beer`, or without one adds a beer that starts as `initialName`. */
export function useCustomBeerForm(
  beer: BeerSummary | undefined,
  initialName = '',
): CustomBeerForm {
  const { addStockedBeer, editBeer } = useCustomBeerActions();
  const { formatEditableNumber } = useFormatters();
  const formatField = (value: number | null = null) =>
    value === null ? '' : formatEditableNumber(value);

  const { control, formState, handleSubmit } = useForm({
    resolver: validateForm,
    defaultValues: {
      name: beer?.name ?? initialName,
      breweryName: beer?.breweryName ?? '',
      style: beer?.style ?? '',
      abv: formatField(beer?.abv),
      ibu: formatField(beer?.ibu),
      quantity: formatField(MIN_REFILL_QUANTITY),
      srm: beer?.srm ?? null,
    },
  });

  async function save(): Promise<boolean> {
    let isSaved = false;
    await handleSubmit(async ({ quantity, ...fields }) => {
      const customBeer = { ...fields, vintage: beer?.vintage ?? null };
      const stockFields = { quantity, location: null, drinkByDate: null };
      isSaved = beer
        ? await editBeer(beer.id, customBeer)
        : (await addStockedBeer(customBeer, stockFields)) !== null;
    })();
    return isSaved;
  }

  return { control, hasChanges: formState.isDirty, save };
}
