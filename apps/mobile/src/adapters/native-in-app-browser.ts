import { Linking } from 'react-native';
import { InAppBrowser as BrowserModule } from 'react-native-inappbrowser-reborn';
import { firstValueFrom, timer } from 'rxjs';
import type { InAppBrowser } from '../services/in-app-browser.ts';
import { LIGHT_COLORS } from '../ui/tokens.ts';

/** The library settles only on dismissal, so a launch that has not failed within this time counts as a success. */
const LAUNCH_TIMEOUT_MS = 1000;

const BROWSER_OPTIONS = {
  // iOS. A full-screen modal has no swipe gesture, which the library can fail to notice.
  modalEnabled: true,
  modalPresentationStyle: 'fullScreen',
  dismissButtonStyle: 'done',
  preferredBarTintColor: LIGHT_COLORS.hero,
  preferredControlTintColor: LIGHT_COLORS.onHero,
  // Android. The tab stays open while the user looks something up in another app.
  showInRecents: true,
  toolbarColor: LIGHT_COLORS.hero,
  showTitle: true,
} as const;

/** Opens Safari View Controller or a Custom Tab, and falls back to the system browser. */
export function createNativeInAppBrowser(): InAppBrowser {
  // After a dismissal that it missed, the library still counts its browser as open and presents no other.
  let isLibraryBusy = false;

  async function presentBrowser(url: string): Promise<void> {
    isLibraryBusy = true;
    try {
      await BrowserModule.open(url, BROWSER_OPTIONS);
    } catch {
      await Linking.openURL(url);
    } finally {
      isLibraryBusy = false;
    }
  }

  return {
    async openUrl(url) {
      // `isAvailable` rejects when the native module is not linked.
      const isAvailable = await BrowserModule.isAvailable().catch(() => false);
      if (isAvailable && !isLibraryBusy) {
        await Promise.race([presentBrowser(url), firstValueFrom(timer(LAUNCH_TIMEOUT_MS))]);
      } else {
        await Linking.openURL(url);
      }
    },
  };
}
