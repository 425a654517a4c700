import { z } from 'zod';
import type { Instant } from './calendar.ts';
import type { DocumentType } from './documents.ts';
import { normalizeSearchText } from './text-search.ts';

/** Increase this when the notice changes in substance. Settings then asks each user to agree again. */
export const PRIVACY_NOTICE_VERSION = 1;

export const DELETION_PAGE_PATH = '/delete-account';

/** The certificates that the fleet retains after their driver deletes their account. */
export const TRAINING_DOCUMENT_TYPES: DocumentType[] = ['tdg', 'whmis', 'cfa'];

/** The version that the user was shown. An app can be older or newer than the server. */
export const noticeVersionSchema = z.int('REQUIRED').min(1, 'INVALID').max(1000, 'INVALID');

export const consentInputSchema = z.object({ privacyNoticeVersion: noticeVersionSchema });

export const organisationExportQuerySchema = z.object({ includesFiles: z.stringbool().default(true) });
export type OrganisationExportQuery = z.infer<typeof organisationExportQuerySchema>;

export interface PrivacyConsent {
  noticeVersion: number;
  acceptedAt: Instant;
}

export interface AccountStatus {
  hasPassword: boolean;
  /** For the newest version that the user has agreed to. */
  consent: PrivacyConsent | null;
}

export function isConsentCurrent(consent: PrivacyConsent | null): boolean {
  return consent !== null && consent.noticeVersion >= PRIVACY_NOTICE_VERSION;
}

/** Ignores case, accents and spacing, which a phone's keyboard can change. */
export function matchesOrganisationName(typedName: string, organisationName: string): boolean {
  const normalizeName = (name: string): string => normalizeSearchText(name).replace(/\s/g, '');
  return normalizeName(typedName) === normalizeName(organisationName);
}
