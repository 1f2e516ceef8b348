import type { en } from './en';

export type Translation = typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}
