import { afterAll, onTestFinished } from 'vitest';
import { launchChromium } from '../../../../scripts/launch-chromium.ts';

/** Call at the top level of a test file. The file's tests share the Chromium process. */
export async function createTestBrowser() {
  const browser = await launchChromium();
  afterAll(() => browser.close());
  return {
    /** Opens `url` in a phone-sized page that closes with the test. */
    async openPage(url, options = {}) {
      const page = await browser.newPage({ viewport: { width: 390, height: 844 }, ...options });
      onTestFinished(() => page.close());
      await page.goto(url);
      return page;
    },
  };
}
