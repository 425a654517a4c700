import type { PreviewPhone } from './preview-phone.ts';
import type { ScenarioContext } from './scenario.ts';

const SCROLL_STEP = 400;
const MAX_SCROLL_STEP_COUNT = 30;
const SCROLL_INTERVAL_MS = 200;

/** Makes the demo fleet read-only. */
export async function expireTrial({ server, demo }: ScenarioContext): Promise<void> {
  const url = `/dev/organisations/${demo.broker.orgId}/subscription`;
  await server.app.inject({ method: 'PUT', url, payload: { subscriptionStatus: 'trial', trialDaysLeft: -1 } });
}

/** Scrolls a virtualized list until it renders the button named `name`, then brings that button to the top. */
export async function scrollToButton({ page }: PreviewPhone, name: string): Promise<void> {
  const button = page.getByRole('button', { name }).first();
  await page.mouse.move(160, 400);
  for (let stepCount = 0; stepCount < MAX_SCROLL_STEP_COUNT && !(await button.isVisible()); stepCount += 1) {
    await page.mouse.wheel(0, SCROLL_STEP);
    await page.waitForTimeout(SCROLL_INTERVAL_MS);
  }
  await button.evaluate((element) => element.scrollIntoView());
}
