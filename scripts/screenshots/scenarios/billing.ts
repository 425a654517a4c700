import { RECORD_PAYMENT_COMMAND } from '../../../apps/server/src/cli/commands/record-payment.ts';
import { createBillingLink } from '../../../apps/server/src/modules/billing/billing-links.service.ts';
import { sendBillingLink, sendOverdueNotice } from '../../../apps/server/src/modules/billing/billing-mail.service.ts';
import { billOrganisation } from '../../../apps/server/src/modules/billing/billing.jobs.ts';
import { BILLING_MESSAGES } from '../../../apps/server/src/modules/billing/billing.messages.ts';
import { confirmSubscription, setRenewal } from '../../../apps/server/src/modules/billing/subscriptions.service.ts';
import { upsertMemberSync } from '../../../apps/server/src/modules/users/member-syncs.repository.ts';
import { DEMO_BROKER_NAME } from '../../../apps/server/dev/seed/demo-data.ts';
import { captureLastEmail } from '../email-capture.ts';
import { getLanguage, t } from '../language.ts';
import type { ScenarioContext, Scenarios } from '../scenario.ts';

async function openBilling({ phone }: ScenarioContext): Promise<void> {
  await phone.launchAs(DEMO_BROKER_NAME);
  await phone.pressButton(t('common.settings'));
  await phone.pressButton(t('billing.title'));
}

async function setStatus(
  { server, demo }: ScenarioContext,
  subscriptionStatus: string,
  trialDaysLeft = 0,
): Promise<void> {
  const url = `/dev/organisations/${demo.broker.orgId}/subscription`;
  await server.app.inject({ method: 'PUT', url, payload: { subscriptionStatus, trialDaysLeft } });
}

/** Leaves the demo fleet with one paid and one open invoice. */
async function subscribeForTwoMonths(context: ScenarioContext): Promise<void> {
  const { dependencies, broker } = context.demo;
  await setStatus(context, 'trial');
  await confirmSubscription(dependencies, broker.orgId, {
    planId: 'fleet',
    businessName: 'Sandhu Petroleum Transport Inc.',
    email: 'accounts@demo.example',
    street: '6750 Dixie Road, Unit 4',
    city: 'Mississauga',
    province: 'ON',
    postalCode: 'L5T 1A1',
  });
  const operatorDependencies = { ...dependencies, openFileStorage: () => dependencies.fileStorage };
  await RECORD_PAYMENT_COMMAND.runCommand(operatorDependencies, ['1001', '168.37']);
  await runBillingJob(context, '2027-02-08');
}

async function runBillingJob({ clock, demo }: ScenarioContext, date: string): Promise<void> {
  clock.setNow(`${date}T14:41:00.000Z`);
  await billOrganisation(demo.dependencies, demo.broker.orgId);
}

async function openOverviewPage({ phone, demo: { dependencies, broker } }: ScenarioContext): Promise<void> {
  const { url } = await createBillingLink(dependencies, { orgId: broker.orgId, userId: broker.userId }, 'overview');
  await phone.page.goto(url);
}

export const SCENARIOS: Scenarios = {
  async trial(context) {
    const { phone, captureScreen, server } = context;
    await openBilling(context);
    await phone.waitForText(t('billing.terms.title'));
    await captureScreen('trial');
    await setStatus(context, 'trial', 4.5);
    await phone.pressButton(t('common.back'));
    await phone.locateText(t('billing.trialSummary', { count: 5 })).scrollIntoViewIfNeeded();
    await captureScreen('settings');
    await phone.pressButton(t('common.back'));
    await phone.waitForText(t('billing.banner.trialEnding', { count: 5 }));
    await captureScreen('trial-warning');
    await setStatus(context, 'trial', -1);
    await phone.waitForText(t('billing.banner.trialEnded'));
    await captureScreen('dashboard-read-only');
    await phone.pressButton(t('billing.banner.trialEnded'));
    await phone.waitForText(t('billing.terms.title'));
    await captureScreen('trial-ended');
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton(t('billing.subscribe'));
    await phone.waitForText(t('billing.unavailable'));
    await captureScreen('link-unavailable');
    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('billing.banner.trialEnded'));
    await phone.waitForText(t('billing.unavailableMessage'));
    await captureScreen('unavailable');
    await phone.setSwitch('airplaneMode', false);
    server.dependencies.settings.billing.purchaseLinkHiddenOn = ['web'];
    await setStatus(context, 'canceled', -1);
    await openBilling(context);
    await phone.waitForText(t('billing.purchaseLinkHidden'));
    await captureScreen('cancelled-link-hidden');
  },

  async loading(context) {
    await context.phone.page.route('**/billing/status*', () => undefined);
    await openBilling(context);
    await context.captureScreen('loading');
  },

  async subscribed(context) {
    const { phone, captureScreen, demo } = context;
    await subscribeForTwoMonths(context);
    await openBilling(context);
    await phone.waitForText(t('billing.invoices.title'));
    await captureScreen('active');
    await setRenewal(demo.dependencies, demo.broker.orgId, false);
    await phone.waitForText(t('billing.ending'), { exact: true });
    await captureScreen('ending');
    await runBillingJob(context, '2027-03-12');
    await openBilling(context);
    await phone.waitForText(t('billing.amountDue'));
    await captureScreen('past-due');
  },

  async pages(context) {
    const { phone, captureScreen } = context;
    const { overview, plan, invoice, linkRequest, fieldErrors, backToOverview } = BILLING_MESSAGES[getLanguage()];
    const followLink = (name: string): Promise<void> => phone.page.getByRole('link', { name }).click();
    await openOverviewPage(context);
    await captureScreen('page-trial');
    await followLink(overview.subscribe);
    await captureScreen('page-subscribe');
    await phone.fillField(plan.fields.postalCode, '90210');
    await phone.pressButton(plan.subscribe);
    await phone.locateText(fieldErrors.POSTAL_CODE_INVALID).scrollIntoViewIfNeeded();
    await captureScreen('page-subscribe-errors');
    await subscribeForTwoMonths(context);
    await openOverviewPage(context);
    await captureScreen('page-active');
    await followLink(invoice.formatTitle(1002));
    await captureScreen('page-invoice');
    await followLink(backToOverview);
    await followLink(overview.cancel);
    await captureScreen('page-cancel');
    await phone.pressButton(overview.cancel);
    await captureScreen('page-ending');
    await runBillingJob(context, '2027-03-12');
    await phone.page.reload();
    await captureScreen('page-expired');
    await phone.fillField(linkRequest.email, 'accounts@demo.example');
    await phone.pressButton(linkRequest.submit);
    await phone.waitForText(linkRequest.sentTitle);
    await captureScreen('page-link-sent');
    await openOverviewPage(context);
    await captureScreen('page-past-due');
  },

  async emails(context) {
    const { dependencies, broker } = context.demo;
    const { orgId, userId } = broker;
    // An invoice is in the language of the broker's last sync.
    await dependencies.database.runTenantTransaction(orgId, (scope) =>
      upsertMemberSync(scope, userId, context.clock.getNow(), getLanguage()),
    );
    await subscribeForTwoMonths(context);
    await captureLastEmail(context, 'invoice-email');
    await runBillingJob(context, '2027-03-12');
    await sendOverdueNotice(dependencies, orgId);
    await captureLastEmail(context, 'overdue-email');
    await sendBillingLink(dependencies, { orgId, userId }, getLanguage());
    await captureLastEmail(context, 'link-email');
  },
};
