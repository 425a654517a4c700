/** Shown by the app and by the web page. A change in substance needs a new `PRIVACY_NOTICE_VERSION`. */
export const PRIVACY_NOTICE = {
  title: 'Privacy notice',
  headline: 'Stored in Canada. Never sold.',
  summary: 'Fuel Fleet uses your information only to run your fleet. It has no ads and doesn’t track your location.',
  sections: {
    collection: {
      title: 'What we collect',
      body: 'Your name, e-mail address and the model of each phone that you sign in on. Then what you or your broker add: your phone number, loads and BOL photos, pay and tax details, shifts, messages, and documents such as your licence, training cards and medical.',
    },
    purpose: {
      title: 'Why we need it',
      body: 'To sign you in, record loads, work out pay, plan shifts, warn you before a document expires, and let you and your broker reach each other. A fleet’s billing address is used for its invoices.',
    },
    access: {
      title: 'Who sees it',
      body: 'Your fleet’s brokers see your profile, loads, pay, documents and schedule, and when your phone last synced. Other drivers see only your name and any swap that you ask of them. A conversation is shown only to the two people in it. The company that runs this service stores it all for your fleet, and discloses it only where the law requires.',
    },
    location: {
      title: 'What leaves Canada',
      body: 'Your records and files are stored in Canada and on the phones of the people who may see them. Notifications travel through Google and Apple, so they never hold names, pay, medical details or messages. Sign-in codes, schedules and invoices go to your e-mail provider. Outside Canada, other countries’ laws apply.',
    },
    retention: {
      title: 'How long we keep it',
      body: 'Until you delete your account. Your fleet then keeps only the pay and training records that it must retain, with your name on them. Those go when the fleet is deleted. Copies in backups go as the backups expire.',
    },
    choices: {
      title: 'Your choices',
      body: 'In Settings you can correct your profile, download your data, turn off notifications and sign out a lost phone. You can withdraw your consent at any time by deleting your account, even after you’ve left your fleet.',
    },
    contact: {
      title: 'Questions and complaints',
      body: 'Ask your broker about your fleet’s records. To reach the company that runs this service, reply to any Fuel Fleet e-mail. You can also complain to the Office of the Privacy Commissioner of Canada, at priv.gc.ca.',
    },
  },
};

/** Shown before a deletion, by the app and by the web page. */
export const DELETION_EFFECTS = {
  account: {
    erasedTitle: 'Erased for good',
    erased: {
      profile: 'Your e-mail address, phone number and password',
      documents: 'Your licence, medical and other documents',
      conversations: 'Your conversations, for both people',
      schedule: 'Your shifts and requests',
    },
    retainedTitle: 'Your fleet keeps',
    retained: {
      pay: 'Loads, BOL photos, pay and tax records',
      training: 'TDG, WHMIS and CFA training cards',
      name: 'Your name on those, and on work you did for the fleet',
    },
  },
  organisation: {
    erasedTitle: 'Erased for good',
    erased: {
      accounts: 'Every member’s account, including yours',
      pay: 'All loads, rates, payroll and statements',
      files: 'All documents, photos and conversations',
      subscription: 'Your subscription',
    },
    retainedTitle: 'Fuel Fleet keeps',
    retained: { invoices: 'The invoices already issued to your fleet' },
  },
};
export type DeletionKind = keyof typeof DELETION_EFFECTS;
