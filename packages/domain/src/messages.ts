import type { Language } from './language.ts';

/** The English catalogue sets the type, so a missing or extra French key fails the type check. */
export function defineMessages<Messages>(catalogues: {
  en: Messages;
  fr: NoInfer<Messages>;
}): Record<Language, Messages> {
  return catalogues;
}
