import type { BillingPage } from '@fuel-fleet/domain/billing';

export const LINK_VALIDITY_MINUTES = 30;

/** The one billing page that needs no token. It sends a link by e-mail. */
export const LINK_REQUEST_PATH = '/billing';

export function buildPagePath(page: BillingPage | 'cancel' | 'resume' | 'invoice', token: string): string {
  return `/billing/${page}?${new URLSearchParams({ token })}`;
}

export function buildPublicUrl(publicUrl: string, path: string): string {
  return `${publicUrl.replace(/\/$/, '')}${path}`;
}
