import type { Language } from '@fuel-fleet/domain/language';
import { z } from 'zod';
import { BILLING_MESSAGES } from '../billing.messages.ts';

export type FormValues = Record<string, string | undefined>;

const formValuesSchema = z.record(z.string(), z.string().catch('')).catch({});

/** Reads a form body or a query as text fields. A repeated or otherwise malformed field counts as empty. */
export function parseFormValues(input: unknown): FormValues {
  return formValuesSchema.parse(input);
}

export function formatFieldError(language: Language, code: string | undefined): string | undefined {
  const messages = BILLING_MESSAGES[language];
  const fieldErrors: Record<string, string> = messages.fieldErrors;
  return code && (fieldErrors[code] ?? messages.defaultFieldError);
}
