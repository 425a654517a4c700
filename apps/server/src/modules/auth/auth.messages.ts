import { EMAIL_CODE_VALIDITY_MINUTES } from '@fuel-fleet/domain/auth';
import { INVITE_VALIDITY_DAYS } from '@fuel-fleet/domain/invites';
import { defineMessages } from '@fuel-fleet/domain/messages';

export const AUTH_MESSAGES = defineMessages({
  en: {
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
        introduction:
          'This code lets someone change your password or delete your account. Type it only into Fuel Fleet.',
      },
      sign_up: {
        title: 'Confirm your e-mail address',
        introduction:
          'This address has no Fuel Fleet account yet. If you’re creating one, type this code into the app. If you meant to sign in, try the address that you signed up with.',
      },
      validity: `This e-mail works once, for ${EMAIL_CODE_VALIDITY_MINUTES}\u00a0minutes. Don’t share it with anyone. If you didn’t ask for it, you can ignore it.`,
    },
    page: {
      openApp: 'Open Fuel Fleet',
      linkTitle: { sign_in: 'Finish signing in', password_reset: 'Reset your password' },
      linkIntroduction: 'Continue in the app on this phone.',
      linkNote: 'Is Fuel Fleet on another phone? Type the code from the same e-mail into the app there.',
      expiredLinkTitle: 'This link has expired',
      expiredLinkIntroduction: `A link works once, for ${EMAIL_CODE_VALIDITY_MINUTES}\u00a0minutes. Ask for a new one in the app.`,
      inviteTitle: 'Join your fleet',
      inviteIntroduction: 'Your broker has invited you to Fuel Fleet. This is your invite code.',
      inviteNote: `No app yet? Install Fuel Fleet, tap “I have an invite code” and type this code. It works once, within ${INVITE_VALIDITY_DAYS}\u00a0days of the invitation.`,
      malformedInviteTitle: 'This invite link is incomplete',
      malformedInviteIntroduction: 'Ask your broker to send it again, or type the invite code into the app.',
    },
  },
  fr: {
    email: {
      formatSubject: (code) => `${code} est votre code Fuel Fleet`,
      sign_in: {
        title: 'Votre code de connexion',
        introduction: 'Entrez ce code dans l’application, ou ouvrez le lien sur le téléphone où se trouve Fuel Fleet.',
        linkLabel: 'Se connecter à Fuel Fleet',
      },
      password_reset: {
        title: 'Réinitialisez votre mot de passe',
        introduction: 'Entrez ce code dans l’application, ou ouvrez le lien sur le téléphone où se trouve Fuel Fleet.',
        linkLabel: 'Choisir un nouveau mot de passe',
      },
      confirmation: {
        title: 'Confirmez votre identité',
        introduction:
          'Ce code permet de changer votre mot de passe ou de supprimer votre compte. Ne l’entrez que dans Fuel Fleet.',
      },
      sign_up: {
        title: 'Confirmez votre adresse courriel',
        introduction:
          'Cette adresse n’a pas encore de compte Fuel Fleet. Si vous en créez un, entrez ce code dans l’application. Si vous vouliez vous connecter, essayez l’adresse utilisée à votre inscription.',
      },
      validity: `Ce courriel ne sert qu’une fois et expire après ${EMAIL_CODE_VALIDITY_MINUTES}\u00a0minutes. Ne le transmettez à personne. Si vous ne l’avez pas demandé, vous pouvez l’ignorer.`,
    },
    page: {
      openApp: 'Ouvrir Fuel Fleet',
      linkTitle: { sign_in: 'Terminez la connexion', password_reset: 'Réinitialisez votre mot de passe' },
      linkIntroduction: 'Continuez dans l’application sur ce téléphone.',
      linkNote: 'Fuel Fleet est sur un autre téléphone? Entrez-y le code du même courriel.',
      expiredLinkTitle: 'Ce lien a expiré',
      expiredLinkIntroduction: `Un lien ne sert qu’une fois et expire après ${EMAIL_CODE_VALIDITY_MINUTES}\u00a0minutes. Demandez-en un nouveau dans l’application.`,
      inviteTitle: 'Rejoignez votre flotte',
      inviteIntroduction: 'Votre courtier vous invite sur Fuel Fleet. Voici votre code d’invitation.',
      inviteNote: `Vous n’avez pas l’application? Installez Fuel Fleet, touchez «\u00a0J’ai un code d’invitation\u00a0» et entrez ce code. Il ne sert qu’une fois, dans les ${INVITE_VALIDITY_DAYS}\u00a0jours suivant l’invitation.`,
      malformedInviteTitle: 'Ce lien d’invitation est incomplet',
      malformedInviteIntroduction:
        'Demandez à votre courtier de le renvoyer, ou entrez le code d’invitation dans l’application.',
    },
  },
});
