export const sync = {
  firstSyncTitle: 'Getting your fleet ready',
  firstSyncMessage: 'This happens once. After it, the app works with no signal.',
  firstSyncProgress_one: '{{count}} record received',
  firstSyncProgress_other: '{{count, number}} records received',
  signOut: 'Sign out',
};
