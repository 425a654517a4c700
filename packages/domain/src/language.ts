import { z } from 'zod';

export const languageSchema = z.enum(['en', 'fr']);
export type Language = z.infer<typeof languageSchema>;

export const DEFAULT_LANGUAGE: Language = 'en';

export const LOCALES: Record<Language, string> = { en: 'en-CA', fr: 'fr-CA' };
