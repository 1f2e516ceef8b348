import { z } from 'zod/v3';

import { FAULTS } from './fakeCatalogApi';

const previewOptionsSchema = z.object({
  catalogUrl: z.string().url().optional(),
  delayMs: z.coerce.number().min(0).default(0),
  fault: z.enum(FAULTS).optional(),
  fontScale: z.coerce.number().positive().optional(),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

/** Throws on an invalid value, naming the parameter and what it accepts. */
export function parsePreviewOptions(queryString: string): PreviewOptions {
  return previewOptionsSchema.parse(
    Object.fromEntries(new URLSearchParams(queryString)),
  );
}
