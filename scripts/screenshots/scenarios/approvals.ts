import { DEMO_BROKER_NAME } from '../../../apps/server/dev/seed/demo-data.ts';
import { t } from '../language.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import type { Scenarios } from '../scenario.ts';

async function openApprovals(phone: PreviewPhone): Promise<void> {
  await phone.launchAs(DEMO_BROKER_NAME);
  await phone.pressButton(t('dashboard.loadsToApprove'));
  await phone.waitForText(t('approvals.checkFirst'), { exact: true });
}

export const SCENARIOS: Scenarios = {
  async review({ phone, captureScreen }) {
    await openApprovals(phone);
    await captureScreen('list');
    await phone.pressButton(t('approvals.flag.unpriced_accessorials'));
    await phone.waitForText('Driver pay');
    await captureScreen('review-extras');
    await phone.pressButton('Decline Split drop');
    await phone.locateText(t('approvals.history.title'), { exact: true }).scrollIntoViewIfNeeded();
    await captureScreen('review-pricing');
    await phone.pressButton(t('approvals.pricing.defaults'));
    await phone.waitForText('A wait of');
    await captureScreen('default-prices');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('approvals.review.skip'));
    await phone.pressButton(t('common.discard'));
    await phone.waitForText(t('errors.RATE_NOT_FOUND'));
    await captureScreen('review-no-rate');
    await phone.pressButton(t('approvals.review.skip'));
    await phone.waitForText('Same BOL as a load');
    await captureScreen('review-duplicate');
    await phone.pressButton(t('approvals.review.compare'));
    await phone.waitForText(t('approvals.comparison.otherLoad'));
    await captureScreen('comparison');
    await phone.pressButton(t('common.back'), { exact: true });
    await phone.pressButton(t('approvals.reject.action'));
    await phone.page.getByRole('radio', { name: 'already logged' }).click();
    await captureScreen('reject');
  },

  async bulk({ phone, captureScreen }) {
    await openApprovals(phone);
    await phone.pressButton(t('approvals.filter.date'), { exact: true });
    await captureScreen('date-filter');
    await phone.pressButton('Done');
    await phone.pressButton(/^Approve \d+ loads/);
    await captureScreen('bulk-confirmation');
    await phone.pressButton(t('approvals.review.approve'), { exact: true });
    await phone.waitForText('loads approved');
    await captureScreen('bulk-done');
    await phone.setSwitch('airplaneMode', true);
    await phone.locateText('loads approved').waitFor({ state: 'hidden' });
    await captureScreen('list-offline');
    await phone.pressButton(t('approvals.entry.title'));
    await phone.pressButton(/^Driver\s*Choose/);
    await phone.pressButton('Ali Hassan');
    await phone.waitForText('→');
    await captureScreen('enter-load-offline');
  },

  async search({ phone, captureScreen }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.pressButton(t('approvals.search.title'));
    await phone.pressButton(t('common.role.driver'), { exact: true });
    await phone.pressButton(/^Ali Hassan$/);
    await phone.waitForText(/^Approved$/);
    await captureScreen('search');
    await phone.pressButton('Approved');
    await captureScreen('review-approved');
    await phone.pressButton(t('approvals.reopen.action'));
    await phone.pressButton(t('approvals.reopen.confirm'));
    await captureScreen('reopen-without-reason');
    await phone.page.getByRole('radio', { name: t('approvals.commonReason.rate') }).click();
    await phone.pressButton(t('approvals.reopen.confirm'));
    await phone.pressButton(t('approvals.history.returned.reopened'));
    await phone.waitForText('Reopened by');
    await captureScreen('history');
    await phone.pressButton(t('common.back'), { exact: true });
    await phone.pressButton(t('common.back'), { exact: true });
    await phone.fillField(t('approvals.search.placeholder'), 'ZZ');
    await phone.waitForText(t('common.noResults'));
    await captureScreen('search-no-results');
    await phone.pressButton(t('approvals.audit.title'));
    await phone.waitForText('taken out of');
    await captureScreen('audit-log');
    await phone.pressButton(t('approvals.audit.recordType.pay_adjustment'));
    await captureScreen('audit-log-adjustments');
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton(t('approvals.audit.recordType.pay_week'));
    await phone.waitForText(t('common.retry'));
    await captureScreen('audit-log-offline');
  },

  async failures({ phone, captureScreen }) {
    const approvalFailure = Promise.withResolvers<void>();
    await phone.page.route('**/approve', (route) => approvalFailure.promise.then(() => route.abort()));
    await openApprovals(phone);
    await phone.pressButton(t('approvals.flag.unpriced_accessorials'));
    await phone.pressButton('Decline Split drop');
    await phone.pressButton(/^Approve \$/);
    await captureScreen('review-submitting');
    approvalFailure.resolve();
    await phone.page.locator('[aria-busy=true]').waitFor({ state: 'detached' });
    await captureScreen('review-failed');
    await phone.pressButton(t('approvals.review.skip'));
    await captureScreen('review-unsaved-prices');
    await phone.pressButton(t('common.discard'));
    await phone.pressButton(t('common.back'), { exact: true });
    // The handler never answers, so the search stays pending.
    await phone.page.route(/\/api\/loads\b/, () => undefined);
    await phone.pressButton(t('approvals.search.title'));
    await captureScreen('search-loading');
  },

  async empty({ phone, captureScreen }) {
    await phone.launchAsNewBroker();
    await phone.pressButton(t('dashboard.loadsToApprove'));
    await phone.waitForText(t('approvals.emptyTitle'));
    await captureScreen('list-empty');
    await phone.pressButton(t('approvals.search.title'));
    await phone.waitForText(t('approvals.search.emptyTitle'));
    await captureScreen('search-empty');
    await phone.pressButton(t('approvals.audit.title'));
    await phone.waitForText(t('approvals.audit.emptyTitle'));
    await captureScreen('audit-log-empty');
  },
};
