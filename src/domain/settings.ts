import { z } from 'zod/v3';

import { countSchema, timestampSchema, withNullFallback } from './schemas';

const LANGUAGES = ['en', 'fr', 'es'] as const;
const DEFAULT_LANGUAGE = 'en';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
export const STOCK_SORTS = [
  'recentlyAdded',
  'drinkFirst',
  'name',
  'brewery',
  'bestRated',
  'strongest',
] as const;

/** An invalid field takes its default without affecting the others. */
export const settingsSchema = z.object({
  theme: z.enum(THEME_SETTINGS).catch('system'),
  language: z.enum(LANGUAGE_SETTINGS).catch('system'),
  ageNoticeAccepted: z.boolean().catch(false),
  stockSort: z.enum(STOCK_SORTS).catch('recentlyAdded'),
  /** `recordCount` is the number of stock entries and notes in the file. */
  lastBackup: withNullFallback(
    z.object({ createdAt: timestampSchema, recordCount: countSchema }),
  ),
  backupReminderDismissedAt: withNullFallback(timestampSchema),
  isUnreadableNoticeVisible: z.boolean().catch(false),
  /** A hash of each unreadable value that has already shown the notice. */
  reportedValueHashes: z.array(z.number()).catch([]),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** Keeps the system's region where it can, so `fr-CA` formats as in Canada. */
export function resolveLocale(
  language: Settings['language'],
  systemLocales: readonly string[],
): string {
  const acceptedLanguages = language === 'system' ? LANGUAGES : [language];
  const systemLocale = systemLocales.find(locale =>
    acceptedLanguages.some(code => locale.split('-')[0] === code),
  );
  return systemLocale ?? (language === 'system' ? DEFAULT_LANGUAGE : language);
}
