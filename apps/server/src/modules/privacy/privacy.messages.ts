import { EMAIL_CODE_VALIDITY_MINUTES } from '@fuel-fleet/domain/auth';
import type { Instant } from '@fuel-fleet/domain/calendar';
import { defineMessages } from '@fuel-fleet/domain/messages';

export const PRIVACY_MESSAGES = defineMessages({
  en: {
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
        `We sent a code to ${email}. It works for ${EMAIL_CODE_VALIDITY_MINUTES}\u00a0minutes.`,
      code: 'Code from the e-mail',
      codeInvalid: 'That code is wrong or has expired.',
      accountNotFound: 'No account uses this e-mail address.',
      submitCode: 'Continue',
      restart: 'Start again',
      expired: 'That page has expired, or the account is already deleted. Ask for a new code to check.',
      confirmAccountTitle: 'Delete your account?',
      formatAccountIntroduction: (fullName: string, organisationName: string): string =>
        `This deletes the account of ${fullName} at ${organisationName}. It can’t be undone.`,
      formatAccountCount: (count: number): string =>
        `This address has ${count} accounts. Each has its own button below.`,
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
  },
  fr: {
    erasedName: 'Compte supprimé',
    archive: {
      formatName: (ownerName) => `Fuel Fleet ${ownerName}`,
      formatReadme: (ownerName, exportedAt) =>
        [
          `Données Fuel Fleet\u00a0: ${ownerName}. Date d’exportation\u00a0: ${exportedAt}.`,
          'Chaque fichier CSV contient un type de données et s’ouvre dans tout tableur. Un type sans données n’a pas de fichier. Les noms des fichiers et des colonnes sont en anglais.',
          'Les heures sont en UTC et les montants, en dollars canadiens. Une colonne dont le nom finit par «\u00a0Id\u00a0» renvoie à la colonne «\u00a0id\u00a0» d’une autre fiche.',
          'Une valeur comme «\u00a0files/1234\u00a0» désigne une photo ou un document du dossier «\u00a0files\u00a0», si vous les avez inclus.',
        ].join('\r\n\r\n'),
    },
    deletion: {
      title: 'Supprimer votre compte',
      deviceName: 'Page de suppression du compte',
      introduction:
        'C’est possible même si vous avez quitté votre flotte. Dans l’application, allez à Réglages, puis à Confidentialité.',
      unsentWarning:
        'Les voyages que votre téléphone n’a pas envoyés ne parviendront pas à votre courtier. Ouvrez d’abord l’application avec une connexion.',
      email: 'Courriel',
      emailInvalid: 'Entrez l’adresse courriel avec laquelle vous vous connectez.',
      emailNotSent: 'Le courriel n’a pas pu être envoyé. Vérifiez l’adresse et réessayez.',
      requestCode: 'Recevoir un code',
      codeTitle: 'Vérifiez vos courriels',
      formatCodeIntroduction: (email) =>
        `Nous avons envoyé un code à ${email}. Il expire après ${EMAIL_CODE_VALIDITY_MINUTES}\u00a0minutes.`,
      code: 'Code reçu par courriel',
      codeInvalid: 'Ce code est incorrect ou expiré.',
      accountNotFound: 'Aucun compte n’utilise cette adresse courriel.',
      submitCode: 'Continuer',
      restart: 'Recommencer',
      expired: 'Cette page a expiré, ou le compte est déjà supprimé. Demandez un nouveau code pour le vérifier.',
      confirmAccountTitle: 'Supprimer votre compte?',
      formatAccountIntroduction: (fullName, organisationName) =>
        `Le compte «\u00a0${fullName}\u00a0» chez ${organisationName} sera supprimé. C’est irréversible.`,
      formatAccountCount: (count) => `Cette adresse a ${count} comptes. Chacun a son bouton ci-dessous.`,
      formatDeleteAccount: (organisationName) => `Supprimer mon compte chez ${organisationName}`,
      confirmOrganisationTitle: 'Supprimer votre flotte?',
      formatOrganisationIntroduction: (organisationName) =>
        `Vous êtes le seul courtier chez ${organisationName}\u00a0: supprimer votre compte supprime aussi la flotte. Pour la garder, invitez d’abord un autre courtier dans l’application.`,
      retentionWarning:
        'La loi vous oblige à conserver les dossiers de paie et de formation. Exportez d’abord les données de la flotte dans l’application.',
      organisationName: 'Écrivez le nom de la flotte',
      organisationNameMismatch: 'Ce n’est pas le nom de cette flotte.',
      deleteOrganisation: 'Supprimer la flotte et mon compte',
      accountDeletedTitle: 'Votre compte est supprimé',
      organisationDeletedTitle: 'Votre flotte est supprimée',
      deletedIntroduction:
        'Pour effacer la copie gardée sur un téléphone, déconnectez-vous de Fuel Fleet sur celui-ci ou désinstallez l’application.',
    },
  },
});
