import { z } from 'zod/v3';

import { MIN_REFILL_QUANTITY } from '../../constants/userData';
import type { BeerSummary } from '../catalog/beer';
import {
  cleanFieldText,
  isWithinLength,
  MAX_FIELD_LENGTHS,
  parseAbv,
  parseIbu,
  parseVintage,
  parseQuantity,
  type LimitedTextField,
} from './fieldParsers';

/** Each issue's message is one of these codes, which the form translates. */
export type CustomBeerErrorCode =
  | 'nameRequired'
  | 'nameTooLong'
  | 'textTooLong'
  | 'abvInvalid'
  | 'ibuInvalid'
  | 'vintageInvalid'
  | 'quantityInvalid'
  | 'tastingRequired';

const cleanTextSchema = z.string().transform(cleanFieldText);

function createTextFieldSchema(
  field: LimitedTextField,
  errorCode: CustomBeerErrorCode,
) {
  return cleanTextSchema.refine(
    text => isWithinLength(text, MAX_FIELD_LENGTHS[field]),
    errorCode,
  );
}

function createOptionalTextFieldSchema(field: LimitedTextField) {
  return createTextFieldSchema(field, 'textTooLong').transform(
    text => text || null,
  );
}

/** An empty field gives null; other text must be accepted by `parseNumber`. */
function createNumberFieldSchema(
  parseNumber: (text: string) => number | null,
  errorCode: CustomBeerErrorCode,
) {
  return cleanTextSchema
    .refine(text => text === '' || parseNumber(text) !== null, errorCode)
    .transform(parseNumber);
}

const beerFieldsSchema = z.object({
  name: createTextFieldSchema('name', 'nameTooLong').refine(
    name => name !== '',
    'nameRequired' satisfies CustomBeerErrorCode,
  ),
  breweryName: createOptionalTextFieldSchema('breweryName'),
  style: createOptionalTextFieldSchema('style'),
  abv: createNumberFieldSchema(parseAbv, 'abvInvalid'),
  ibu: createNumberFieldSchema(parseIbu, 'ibuInvalid'),
  vintage: createNumberFieldSchema(parseVintage, 'vintageInvalid'),
  srm: z.number().nullable(),
});

export const cellarFormSchema = z.object({
  location: createOptionalTextFieldSchema('location'),
  drinkByDate: z.string().nullable(),
});

const stockFieldsSchema = cellarFormSchema.extend({
  quantity: createNumberFieldSchema(parseQuantity, 'quantityInvalid').transform(
    quantity => quantity ?? MIN_REFILL_QUANTITY,
  ),
});

const tastingFieldsSchema = z.object({
  rating: z.number().nullable(),
  tastedDate: z.string().nullable(),
});

/** Validates and returns only the fields that `mode` shows. */
export const customBeerFormSchema = z
  .discriminatedUnion('mode', [
    beerFieldsSchema.extend({ mode: z.literal('edit') }),
    beerFieldsSchema
      .merge(stockFieldsSchema)
      .extend({ mode: z.literal('stock') }),
    beerFieldsSchema
      .merge(tastingFieldsSchema)
      .extend({ mode: z.literal('tasted') }),
  ])
  .refine(
    fields =>
      fields.mode !== 'tasted' || (fields.rating ?? fields.tastedDate) !== null,
    {
      path: ['tastedDate'],
      message: 'tastingRequired' satisfies CustomBeerErrorCode,
    },
  );

export type CellarFormInput = z.input<typeof cellarFormSchema>;
export type CustomBeerFormOutput = z.output<typeof customBeerFormSchema>;
export type CustomBeerFormInput = z.input<typeof beerFieldsSchema> &
  z.input<typeof stockFieldsSchema> &
  z.input<typeof tastingFieldsSchema> &
  Pick<CustomBeerFormOutput, 'mode'>;

/** `stock` saves a new beer as a stock entry, and `tasted` as a note. */
export type AddMode = 'stock' | 'tasted';

export type CustomBeerFormOptions = {
  /** The beer to edit. Without it, the form adds a beer. */
  beer?: BeerSummary;
  /** The beer whose fields, except the vintage, prefill a new beer. */
  template?: BeerSummary;
  /** The initial name of a new beer. */
  name?: string;
  mode?: AddMode;
};
