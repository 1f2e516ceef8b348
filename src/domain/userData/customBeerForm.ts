import { z } from 'zod/v3';

import { MAX_ABV, MAX_IBU } from '../../constants/catalog';
import {
  MAX_CUSTOM_TEXT_LENGTH,
  MIN_REFILL_QUANTITY,
} from '../../constants/userData';
import { parseQuantity } from './stock';
import { collapseWhitespace } from '../text';

/** Each issue's message is one of these codes, which the form translates. */
export type CustomBeerErrorCode =
  | 'nameRequired'
  | 'textTooLong'
  | 'abvInvalid'
  | 'ibuInvalid'
  | 'quantityInvalid';

function parseDecimal(text: string, maxValue: number): number | null {
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(text)) return null;
  const value = Number(text.replace(',', '.'));
  return value <= maxValue ? value : null;
}

function parseAbv(text: string): number | null {
  return parseDecimal(text.replace(/ ?[%°]$/, ''), MAX_ABV);
}

function parseIbu(text: string): number | null {
  // "1,000" is one or one thousand, depending on the language.
  if (/[.,]\d{3}/.test(text)) return null;
  return parseDecimal(text.replace(/ ?ibu$/i, ''), MAX_IBU);
}

const cleanTextSchema = z.string().transform(collapseWhitespace);

const textFieldSchema = cleanTextSchema.refine(
  text => Array.from(text).length <= MAX_CUSTOM_TEXT_LENGTH,
  'textTooLong' satisfies CustomBeerErrorCode,
);

const optionalTextFieldSchema = textFieldSchema.transform(text => text || null);

/** An empty field gives null; other text must be accepted by `parseNumber`. */
function createNumberFieldSchema(
  parseNumber: (text: string) => number | null,
  errorCode: CustomBeerErrorCode,
) {
  return cleanTextSchema
    .refine(text => text === '' || parseNumber(text) !== null, errorCode)
    .transform(parseNumber);
}

export const customBeerFormSchema = z.object({
  name: textFieldSchema.refine(
    name => name !== '',
    'nameRequired' satisfies CustomBeerErrorCode,
  ),
  breweryName: optionalTextFieldSchema,
  style: optionalTextFieldSchema,
  abv: createNumberFieldSchema(parseAbv, 'abvInvalid'),
  ibu: createNumberFieldSchema(parseIbu, 'ibuInvalid'),
  quantity: createNumberFieldSchema(parseQuantity, 'quantityInvalid').transform(
    quantity => quantity ?? MIN_REFILL_QUANTITY,
  ),
  srm: z.number().nullable(),
});

export type CustomBeerFormInput = z.input<typeof customBeerFormSchema>;
export type CustomBeerFormOutput = z.output<typeof customBeerFormSchema>;
