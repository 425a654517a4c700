import type { TFunction } from 'i18next';
import { getErrorCode } from '../data/api/api-error.ts';
import { en } from './en/index.ts';

export function getErrorMessage(t: TFunction, error: unknown): string {
  return t(`errors.${getErrorCode(error)}`);
}

/** Translates a schema's message code. A message of zod's own gets the general wording. */
export function getValidationMessage(t: TFunction, code: string | undefined): string | undefined {
  if (code === undefined) {
    return undefined;
  }
  return t(`validation.${code in en.validation ? (code as keyof typeof en.validation) : 'INVALID'}`);
}
