import { z } from 'zod/v3';

import { truncateText } from './text';

// These bounds keep stored records small, whatever the provider sends.
const MAX_ID_LENGTH = 100;
const MAX_URL_LENGTH = 500;
const MAX_SHORT_TEXT_LENGTH = 200;
const MAX_LONG_TEXT_LENGTH = 10_000;

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .min(1)
    .transform(text => truncateText(text, maxLength));
}

export const idSchema = z
  .union([z.string(), z.number().finite().transform(String)])
  .pipe(z.string().trim().min(1).max(MAX_ID_LENGTH));
export const urlSchema = z.string().min(1).max(MAX_URL_LENGTH);
export const imageUrlSchema = urlSchema.startsWith('https://');
export const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH);
export const longTextSchema = createTextSchema(MAX_LONG_TEXT_LENGTH);
// `.datetime()` would compile this pattern again for every value.
export const timestampSchema = z.string().regex(z.datetimeRegex({}));
export const calendarDateSchema = z.string().date();
export const countSchema = z.number().int().min(0);

export type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

/** A missing or invalid value becomes null instead of failing its record. */
export function withNullFallback<Output>(
  schema: Schema<Output>,
): Schema<Output | null> {
  return schema.nullable().catch(null);
}

export function parseValidItems<Item>(
  schema: Schema<Item>,
  items: readonly unknown[],
): Item[] {
  return items.flatMap(item => {
    const result = schema.safeParse(item);
    return result.success ? [result.data] : [];
  });
}

/** Invalid items are dropped, and a value that is no array becomes `[]`. */
export function createListSchema<Item>(
  itemSchema: Schema<Item>,
): Schema<Item[]> {
  return z
    .unknown()
    .transform(value =>
      Array.isArray(value) ? parseValidItems(itemSchema, value) : [],
    );
}
