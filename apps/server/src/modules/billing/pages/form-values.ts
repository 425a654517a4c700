import { z } from 'zod';

export type FormValues = Record<string, string | undefined>;

const formValuesSchema = z.record(z.string(), z.string().catch('')).catch({});

/** Reads a form body or a query as text fields. A repeated or otherwise malformed field counts as empty. */
export function parseFormValues(input: unknown): FormValues {
  return formValuesSchema.parse(input);
}
