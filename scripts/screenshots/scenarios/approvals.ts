import { DEMO_BROKER_NAME } from '../../../apps/server/dev/seed/demo-data.ts';
import { t } from '../language.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import { expireTrial, scrollToButton } from '../scenario-steps.ts';
import type { Scenarios } from '../scenario.ts';

async function openApprovals(phone: PreviewPhone): Promise<void> {
  await phone.launchAs(DEMO_BROKER_NAME);
  await phone.pressButton(t('dashboard.loadsToApprove'));
  await phone.waitForText(t('approvals.checkFirst'), { exact: true });
}

/** Presses the footer's button, whose label continues with an amount. */
function pressApprove(phone: PreviewPhone): Promise<void> {
  return phone.pressButton(new RegExp(`^${t('approvals.review.approve')} `));
}

function declineSplitDrop(phone: PreviewPhone): Promise<void> {
  return phone.pressButton(t('approvals.pricing.declineClaim', { claim: t('loads.extras.kind.split_drop') }));
}

export const SCENARIOS: Scenarios = {
  async review({ phone, captureScreen }) {
    await openApprovals(phone);
    await captureScreen('list');
    await phone.pressButton(t('approvals.flag.unpriced_accessorials'));
    await phone.waitForText(t('approvals.review.driverPay'));
    await captureScreen('review-extras');
    await declineSplitDrop(phone);
    await phone.locateText(t('approvals.pricing.defaults')).evaluate((element) => element.scrollIntoView());
    await captureScreen('review-pricing');
    await phone.pressButton(t('approvals.pricing.defaults'));
    await phone.waitForText(t('approvals.pricing.explanation'));
    await captureScreen('default-prices');
    await phone.pressButton(t('common.cancel'), { exact: true });
    await phone.pressButton(t('approvals.review.skip'));
    await captureScreen('review-unsaved-prices');
    await phone.pressButton(t('common.discard'));
    await phone.waitForText(t('errors.RATE_NOT_FOUND'));
    await captureScreen('review-no-rate');
    await phone.pressButton(t('approvals.review.skip'));
    await phone.waitForText(t('approvals.review.duplicateOf', { name: '' }));
    await captureScreen('review-duplicate');
    await phone.pressButton(t('approvals.review.compare'));
    await phone.waitForText(t('approvals.comparison.otherLoad'));
    await captureScreen('comparison');
    await phone.pressButton(t('common.back'), { exact: true });
    await phone.pressButton(t('approvals.reject.action'));
    await phone.page.getByRole('radio', { name: t('approvals.commonReason.duplicate') }).click();
    await captureScreen('reject');
    await phone.pressButton(t('approvals.reject.confirm'));
    await phone.pressButton(t('common.back'), { exact: true });
    await phone.pressButton(t('loads.status.submitted'));
    await captureScreen('status-filter');
    await phone.pressButton(t('loads.status.rejected'), { exact: true });
    await phone.pressButton(new RegExp(`${t('loads.status.rejected')}.*BL-`));
    await phone.waitForText(t('approvals.history.title'), { exact: true });
    await captureScreen('review-rejected');
  },

  async bulk({ phone, captureScreen }) {
    // The server refuses a load whose expected pay is not its current pay.
    await phone.page.route('**/loads/approve', (route) => {
      const [firstLoad, ...otherLoads] = (route.request().postDataJSON() as { loads: object[] }).loads;
      return route.continue({ postData: { loads: [{ ...firstLoad, expectedPayAmount: '0.00' }, ...otherLoads] } });
    });
    await openApprovals(phone);
    await phone.pressButton(t('approvals.filter.date'), { exact: true });
    await captureScreen('date-filter');
    await phone.pressButton(t('common.done'));
    await scrollToButton(phone, t('approvals.clearSelection'));
    await captureScreen('list-ready');
    await pressApprove(phone);
    await captureScreen('bulk-confirmation');
    await phone.pressButton(t('approvals.review.approve'), { exact: true });
    await phone.locateText(t('approvals.bulk.refused', { count: 1 })).scrollIntoViewIfNeeded();
    await captureScreen('bulk-done');
  },

  async search({ phone, captureScreen }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.pressButton(t('dashboard.tiles.LoadSearch'));
    await phone.pressButton(t('approvals.filter.driver'), { exact: true });
    await phone.pressButton('Ali Hassan', { exact: true });
    await phone.waitForText(t('loads.status.approved'), { exact: true });
    await captureScreen('search');
    await phone.pressButton(t('loads.status.approved'));
    await phone.waitForText(t('approvals.reopen.action'));
    await captureScreen('review-approved');
    await phone.pressButton(t('approvals.reopen.action'));
    await phone.pressButton(t('approvals.reopen.confirm'));
    await captureScreen('reopen-without-reason');
    await phone.page.getByRole('radio', { name: t('approvals.commonReason.rate') }).click();
    await phone.pressButton(t('approvals.reopen.confirm'));
    await phone.pressButton(t('approvals.history.returned.reopened'));
    await phone.waitForText(t('approvals.history.action.reopened', { name: DEMO_BROKER_NAME }));
    await captureScreen('history');
    await phone.pressButton(t('common.back'), { exact: true });
    await phone.pressButton(t('common.back'), { exact: true });
    await phone.fillField(t('approvals.search.placeholder'), 'ZZ');
    await phone.waitForText(t('common.noResults'));
    await captureScreen('search-no-results');
    await phone.pressButton(t('approvals.audit.title'));
    await phone.waitForText(t('approvals.commonReason.rate'));
    await captureScreen('audit-log');
    await phone.pressButton(t('approvals.audit.recordType.pay_adjustment'));
    await phone.waitForText('Referral bonus');
    await captureScreen('audit-log-adjustments');
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton(t('approvals.audit.recordType.pay_week'));
    await phone.waitForText(t('common.retry'));
    await captureScreen('audit-log-offline');
  },

  async failures(context) {
    const { phone, captureScreen } = context;
    const approvalFailure = Promise.withResolvers<void>();
    await phone.page.route('**/approve', (route) => approvalFailure.promise.then(() => route.abort()), { times: 1 });
    await openApprovals(phone);
    await phone.pressButton(t('approvals.flag.unpriced_accessorials'));
    await declineSplitDrop(phone);
    await pressApprove(phone);
    await captureScreen('review-submitting');
    approvalFailure.resolve();
    await phone.waitForText(t('errors.NETWORK_UNAVAILABLE'));
    await captureScreen('review-failed');
    await phone.pressButton(t('common.back'), { exact: true });
    await phone.pressButton(t('common.discard'));
    await expireTrial(context);
    await phone.waitForText(t('billing.banner.trialEnded'));
    await captureScreen('list-read-only');
    await phone.pressButton(t('approvals.flag.unpriced_accessorials'));
    await phone.waitForText(t('approvals.review.driverPay'));
    await captureScreen('review-read-only');
  },

  async offline({ phone, captureScreen }) {
    await openApprovals(phone);
    await phone.setSwitch('airplaneMode', true);
    await phone.waitForText(t('approvals.offline'));
    await captureScreen('list-offline');
    await phone.pressButton(t('approvals.search.title'));
    await phone.waitForText(t('approvals.search.offline'));
    await phone.waitForText(t('format.today'), { exact: true });
    await captureScreen('search-offline');
    await phone.pressButton(t('common.back'), { exact: true });
    await phone.pressButton(t('approvals.entry.title'));
    await phone.pressButton(`${t('common.role.driver')} ${t('common.choose')}`);
    await phone.pressButton('Ali Hassan');
    await phone.waitForText('→');
    await captureScreen('enter-load-offline');
  },

  async loading({ phone, captureScreen }) {
    // The handler never answers, so the search stays pending.
    await phone.page.route(/\/api\/loads\b/, () => undefined);
    await openApprovals(phone);
    await phone.pressButton(t('approvals.search.title'));
    await captureScreen('search-loading');
    await phone.pressButton(t('common.back'), { exact: true });
    await phone.setSwitch('stalledQueries', true);
    await phone.pressButton(t('approvals.flag.unpriced_accessorials'));
    await captureScreen('review-loading');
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
