import type { InAppBrowser } from '../../src/services/in-app-browser.ts';

export class FakeInAppBrowser implements InAppBrowser {
  readonly openedUrls: string[] = [];

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }
}
