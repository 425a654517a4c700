export const recovery = {
  title: 'Something went wrong',
  message: 'Fuel Fleet hit a problem. Everything you saved is still there.',
  storageFullTitle: 'Storage is full',
  storageFullMessage: 'Fuel Fleet needs some room on this phone. Delete a few videos or other apps, then reopen it.',
  reopen: 'Reopen Fuel Fleet',
  shareDetails: 'Share error details',
  troubleshootingTitle: 'If this keeps happening',
  troubleshootingMessage: 'Sign out and back in to download your fleet again. Unsent work stays on this phone.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of this phone?',
  signOutMessage: 'You’ll need a connection to sign in again. Unsent work sends once you do.',
  unsentTitle_one: '{{count}} unsent item is safe on this phone',
  unsentTitle_other: '{{count}} unsent items are safe on this phone',
  unsentMessage: 'Don’t delete the app, because that erases unsent work.',
  updateTitle: 'Update Fuel Fleet',
  updateMessage: 'This version is too old to work with your fleet. Updating keeps all your work.',
  openAppStore: 'Open the App Store',
  openGooglePlay: 'Open Google Play',
  requiredVersion: 'You have {{version}}. You need {{minimumVersion}} or later.',
};

export const recoveryErrors = {
  STORAGE_FULL: 'This phone’s storage is full. Free up space to continue.',
};
