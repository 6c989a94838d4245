import type { ParseKeys } from 'i18next';

import type { en } from './en';

/** The shape of `Source` with any strings. A translation with a missing or extra key fails the type check. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};

export type TranslationKey = ParseKeys;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
