import { addMilliseconds, MINUTE_MS } from '@fuel-fleet/domain/calendar';
import type { Language } from '@fuel-fleet/domain/language';
import type { Dependencies } from '../../dependencies.ts';
import type { Email } from '../../services/mailer.ts';
import { getBrokerLanguage } from '../users/member-syncs.repository.ts';
import { getBillingAccount, listOverdueInvoices } from './billing-account.ts';
import { buildInvoiceEmail, buildLinkEmail } from './billing-emails.ts';
import { createBillingLink, findLinkUser, type LinkOwner } from './billing-links.service.ts';
import { claimUnsentInvoices, updateInvoice } from './invoices.repository.ts';
import { findSubscription } from './subscriptions.repository.ts';

/** Longer than any SMTP attempt, and shorter than the interval of the billing job. */
const EMAIL_RETRY_DELAY_MS = 30 * MINUTE_MS;

/** Returns whether the mail server accepted `email`. */
async function deliverEmail({ mailer, logger }: Dependencies, orgId: string, email: Email): Promise<boolean> {
  try {
    await mailer.sendEmail(email);
    return true;
  } catch (error) {
    // The error's message can quote the recipient's address.
    logger.warn({ orgId, errorCode: (error as NodeJS.ErrnoException).code }, 'Could not send a billing e-mail');
    return false;
  }
}

/** Uses the current billing address, so an invoice that was refused arrives once the broker corrects it. */
export async function sendUnsentInvoices(dependencies: Dependencies, orgId: string, recipient: string): Promise<void> {
  const { database, clock, settings } = dependencies;
  const now = clock.getNow();
  const { invoices, language } = await database.runUnlockedTenantTransaction(orgId, async (scope) => ({
    invoices: await claimUnsentInvoices(scope, now, addMilliseconds(now, -EMAIL_RETRY_DELAY_MS)),
    language: await getBrokerLanguage(scope, recipient),
  }));
  for (const invoice of invoices.toSorted((first, second) => first.number - second.number)) {
    if (await deliverEmail(dependencies, orgId, buildInvoiceEmail(language, settings, recipient, invoice, 'issued'))) {
      await database.runUnlockedTenantTransaction(orgId, (scope) =>
        updateInvoice(scope, invoice.number, { emailedAt: now }),
      );
    }
  }
}

/** Sends nothing if the invoice was paid, or the organisation deleted, while the job waited. */
export async function sendOverdueNotice(dependencies: Dependencies, orgId: string): Promise<void> {
  const { database, clock, settings } = dependencies;
  const email = await database.runTenantQuery(orgId, async (scope) => {
    const subscription = await findSubscription(scope);
    if (subscription === undefined) {
      return undefined;
    }
    const oldestInvoice = listOverdueInvoices(await getBillingAccount(scope, clock.getNow())).at(-1);
    const recipient = subscription.billingAddress.email;
    const language = await getBrokerLanguage(scope, recipient);
    return oldestInvoice && buildInvoiceEmail(language, settings, recipient, oldestInvoice, 'overdue');
  });
  if (email !== undefined && !(await deliverEmail(dependencies, orgId, email))) {
    throw new Error(`The overdue notice for orgId=${orgId} was not sent`);
  }
}

export async function sendBillingLink(dependencies: Dependencies, owner: LinkOwner, language: Language): Promise<void> {
  const user = await findLinkUser(dependencies, owner);
  if (user === undefined) {
    return;
  }
  const { url } = await createBillingLink(dependencies, owner, 'overview');
  if (!(await deliverEmail(dependencies, owner.orgId, buildLinkEmail(language, user.email, url)))) {
    throw new Error(`The billing link for userId=${owner.userId} was not sent`);
  }
}
