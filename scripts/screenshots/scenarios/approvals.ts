import { DEMO_BROKER_NAME } from '../../../apps/server/dev/seed/demo-data.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import type { Scenarios } from '../scenario.ts';

async function openApprovals(phone: PreviewPhone): Promise<void> {
  await phone.launchAs(DEMO_BROKER_NAME);
  await phone.pressButton('Loads to approve');
  await phone.waitForText(/^Check first$/);
}

export const SCENARIOS: Scenarios = {
  async review({ phone, captureScreen }) {
    await openApprovals(phone);
    await captureScreen('list');
    await phone.pressButton('Extras to price');
    await phone.waitForText('Driver pay');
    await captureScreen('review-extras');
    await phone.pressButton('Decline Split drop');
    await phone.locateText(/^History$/).scrollIntoViewIfNeeded();
    await captureScreen('review-pricing');
    await phone.pressButton('Default prices');
    await phone.waitForText('A wait of');
    await captureScreen('default-prices');
    await phone.pressButton('Cancel');
    await phone.pressButton('Skip');
    await phone.pressButton('Discard');
    await phone.waitForText('Set a rate first');
    await captureScreen('review-no-rate');
    await phone.pressButton('Skip');
    await phone.waitForText('Same BOL as a load');
    await captureScreen('review-duplicate');
    await phone.pressButton('Compare');
    await phone.waitForText('Other load');
    await captureScreen('comparison');
    await phone.pressButton(/^Back$/);
    await phone.pressButton('Reject');
    await phone.page.getByRole('radio', { name: 'already logged' }).click();
    await captureScreen('reject');
  },

  async bulk({ phone, captureScreen }) {
    await openApprovals(phone);
    await phone.pressButton(/^Date$/);
    await captureScreen('date-filter');
    await phone.pressButton('Done');
    await phone.pressButton(/^Approve \d+ loads/);
    await captureScreen('bulk-confirmation');
    await phone.pressButton(/^Approve$/);
    await phone.waitForText('loads approved');
    await captureScreen('bulk-done');
    await phone.setSwitch('airplaneMode', true);
    await phone.locateText('loads approved').waitFor({ state: 'hidden' });
    await captureScreen('list-offline');
    await phone.pressButton('Enter a load');
    await phone.pressButton(/^Driver\s*Choose/);
    await phone.pressButton('Ali Hassan');
    await phone.waitForText('→');
    await captureScreen('enter-load-offline');
  },

  async search({ phone, captureScreen }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.pressButton('Find a load');
    await phone.pressButton(/^Driver$/);
    await phone.pressButton(/^Ali Hassan$/);
    await phone.waitForText(/^Approved$/);
    await captureScreen('search');
    await phone.pressButton('Approved');
    await captureScreen('review-approved');
    await phone.pressButton('Reopen');
    await phone.pressButton('Reopen load');
    await captureScreen('reopen-without-reason');
    await phone.page.getByRole('radio', { name: 'rate was wrong' }).click();
    await phone.pressButton('Reopen load');
    await phone.pressButton('Reopened after');
    await phone.waitForText('Reopened by');
    await captureScreen('history');
    await phone.pressButton(/^Back$/);
    await phone.pressButton(/^Back$/);
    await phone.fillField('BOL number, or its last digits', 'ZZ');
    await phone.waitForText('No results');
    await captureScreen('search-no-results');
    await phone.pressButton('Audit log');
    await phone.waitForText('taken out of');
    await captureScreen('audit-log');
    await phone.pressButton('Adjustments');
    await captureScreen('audit-log-adjustments');
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton('Pay weeks');
    await phone.waitForText('Retry');
    await captureScreen('audit-log-offline');
  },

  async failures({ phone, captureScreen }) {
    const approvalFailure = Promise.withResolvers<void>();
    await phone.page.route('**/approve', (route) => approvalFailure.promise.then(() => route.abort()));
    await openApprovals(phone);
    await phone.pressButton('Extras to price');
    await phone.pressButton('Decline Split drop');
    await phone.pressButton(/^Approve \$/);
    await captureScreen('review-submitting');
    approvalFailure.resolve();
    await phone.page.locator('[aria-busy=true]').waitFor({ state: 'detached' });
    await captureScreen('review-failed');
    await phone.pressButton('Skip');
    await captureScreen('review-unsaved-prices');
    await phone.pressButton('Discard');
    await phone.pressButton(/^Back$/);
    // The handler never answers, so the search stays pending.
    await phone.page.route(/\/api\/loads\b/, () => undefined);
    await phone.pressButton('Find a load');
    await captureScreen('search-loading');
  },

  async empty({ phone, captureScreen }) {
    await phone.launchAsNewBroker();
    await phone.pressButton('Loads to approve');
    await phone.waitForText('All caught up');
    await captureScreen('list-empty');
    await phone.pressButton('Find a load');
    await phone.waitForText('No loads yet');
    await captureScreen('search-empty');
    await phone.pressButton('Audit log');
    await phone.waitForText('Nothing recorded yet');
    await captureScreen('audit-log-empty');
  },
};
