import type { UseFormReturn } from 'react-hook-form';

import {
  type CellarFormInput,
  cellarFormSchema,
} from '../../domain/userData/customBeerForm';
import { getKnownSpelling } from '../../domain/userData/knownValues';
import type { CellarFields, StockEntry } from '../../domain/userData/stock';
import { useValidatedForm } from '../ui/useValidatedForm';
import { useKnownLocations } from './useKnownValues';
import { useStockActions } from './useStockActions';

type CellarForm = {
  form: UseFormReturn<CellarFormInput, unknown, CellarFields>;
  /** Resolves to false if a field is invalid or the write fails. */
  saveFields: () => Promise<boolean>;
};

/** Edits the location and the drink-by date of `entry`. */
export function useCellarForm(entry: StockEntry): CellarForm {
  const { setCellarFields } = useStockActions();
  const locations = useKnownLocations();
  const { form, validateFields } = useValidatedForm(cellarFormSchema, {
    location: entry.location ?? '',
    drinkByDate: entry.drinkByDate,
  });

  async function saveFields(): Promise<boolean> {
    const fields = await validateFields();
    if (!fields) return false;
    return setCellarFields(entry.beerId, {
      ...fields,
      location: getKnownSpelling(locations, fields.location, entry.location),
    });
  }

  return { form, saveFields };
}
