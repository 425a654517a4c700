import { EMAIL_CODE_VALIDITY_MINUTES } from '@fuel-fleet/domain/auth';
import { INVITE_VALIDITY_DAYS } from '@fuel-fleet/domain/invites';

export const AUTH_MESSAGES = {
  email: {
    formatSubject: (code: string): string => `${code} is your Fuel Fleet code`,
    sign_in: {
      title: 'Your sign-in code',
      introduction: 'Type this code into the app, or open the link on the phone that has Fuel Fleet.',
      linkLabel: 'Sign in to Fuel Fleet',
    },
    password_reset: {
      title: 'Reset your password',
      introduction: 'Type this code into the app, or open the link on the phone that has Fuel Fleet.',
      linkLabel: 'Choose a new password',
    },
    confirmation: {
      title: 'Confirm that it’s you',
      introduction: 'This code lets someone change your password or delete your account. Type it only into Fuel Fleet.',
    },
    sign_up: {
      title: 'Confirm your e-mail address',
      introduction:
        'This address has no Fuel Fleet account yet. If you’re creating one, type this code into the app. If you meant to sign in, try the address that you signed up with.',
    },
    validity: `This e-mail works once, for ${EMAIL_CODE_VALIDITY_MINUTES} minutes. Don’t share it with anyone. If you didn’t ask for it, you can ignore it.`,
  },
  page: {
    openApp: 'Open Fuel Fleet',
    linkTitle: { sign_in: 'Finish signing in', password_reset: 'Reset your password' },
    linkIntroduction: 'Continue in the app on this phone.',
    linkNote: 'Is Fuel Fleet on another phone? Type the code from the same e-mail into the app there.',
    expiredLinkTitle: 'This link has expired',
    expiredLinkIntroduction: `A link works once, for ${EMAIL_CODE_VALIDITY_MINUTES} minutes. Ask for a new one in the app.`,
    inviteTitle: 'Join your fleet',
    inviteIntroduction: 'Your broker has invited you to Fuel Fleet. This is your invite code.',
    inviteNote: `No app yet? Install Fuel Fleet, tap “I have an invite code” and type this code. It works once, within ${INVITE_VALIDITY_DAYS} days of the invitation.`,
    malformedInviteTitle: 'This invite link is incomplete',
    malformedInviteIntroduction: 'Ask your broker to send it again, or type the invite code into the app.',
  },
};
