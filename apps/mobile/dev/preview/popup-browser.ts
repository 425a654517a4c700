import type { InAppBrowser } from '../../src/services/in-app-browser.ts';

/** A phone-sized window. The server's pages refuse to load in a frame. */
export const popupBrowser: InAppBrowser = {
  async openUrl(url) {
    if (window.open(url, '_blank', 'popup,width=390,height=844') === null) {
      throw new Error('The browser blocked the pop-up window');
    }
  },
};
