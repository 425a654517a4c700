import { EMAIL_CODE_VALIDITY_MINUTES } from '@fuel-fleet/domain/auth';
import type { Instant } from '@fuel-fleet/domain/calendar';

export const PRIVACY_MESSAGES = {
  erasedName: 'Deleted account',
  archive: {
    formatName: (ownerName: string): string => `Fuel Fleet ${ownerName}`,
    formatReadme: (ownerName: string, exportedAt: Instant): string =>
      [
        `Fuel Fleet data of ${ownerName}, exported at ${exportedAt}.`,
        'Each CSV file is one kind of record, and opens in any spreadsheet. A kind with no records has no file.',
        'Times are in UTC and amounts are in Canadian dollars. A column that ends in "Id" refers to the "id" of another record.',
        'A value such as "files/1234" names a photo or document in the "files" folder, if you included those.',
      ].join('\r\n\r\n'),
  },
  deletion: {
    title: 'Delete your account',
    deviceName: 'Account deletion page',
    introduction: 'This also works if you’ve left your fleet. In the app, it’s under Settings, Privacy and data.',
    unsentWarning: 'Loads that your phone hasn’t sent won’t reach your broker. Open the app with a connection first.',
    email: 'E-mail',
    emailInvalid: 'Enter the e-mail address that you sign in with.',
    emailNotSent: 'The e-mail couldn’t be sent. Check the address and try again.',
    requestCode: 'E-mail me a code',
    codeTitle: 'Check your e-mail',
    formatCodeIntroduction: (email: string): string =>
      `We sent a code to ${email}. It works for ${EMAIL_CODE_VALIDITY_MINUTES} minutes.`,
    code: 'Code from the e-mail',
    codeInvalid: 'That code is wrong or has expired.',
    accountNotFound: 'No account uses this e-mail address.',
    submitCode: 'Continue',
    restart: 'Start again',
    expired: 'That page has expired, or the account is already deleted. Ask for a new code to check.',
    confirmAccountTitle: 'Delete your account?',
    formatAccountIntroduction: (fullName: string, organisationName: string): string =>
      `This deletes the account of ${fullName} at ${organisationName}. It can’t be undone.`,
    formatAccountCount: (count: number): string => `This address has ${count} accounts. Each has its own button below.`,
    formatDeleteAccount: (organisationName: string): string => `Delete my account at ${organisationName}`,
    confirmOrganisationTitle: 'Delete your fleet?',
    formatOrganisationIntroduction: (organisationName: string): string =>
      `You’re the only broker of ${organisationName}, so deleting your account deletes the fleet. To keep the fleet, invite another broker in the app first.`,
    retentionWarning: 'You must keep pay and training records by law. Export the fleet’s data in the app first.',
    organisationName: 'Type the fleet’s name',
    organisationNameMismatch: 'That isn’t this fleet’s name.',
    deleteOrganisation: 'Delete the fleet and my account',
    accountDeletedTitle: 'Your account is deleted',
    organisationDeletedTitle: 'Your fleet is deleted',
    deletedIntroduction: 'To remove the copy on a phone, sign out of Fuel Fleet there or uninstall it.',
  },
};
