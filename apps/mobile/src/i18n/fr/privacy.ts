import { DELETION_EFFECTS, PRIVACY_NOTICE } from '@fuel-fleet/domain/privacy.messages';
import type * as en from '../en/privacy.ts';

export const privacy: typeof en.privacy = {
  title: 'Confidentialité',
  offline: 'Il faut une connexion pour télécharger ou supprimer des données.',
  notice: PRIVACY_NOTICE.fr,
  consent: {
    agreedAt: 'Votre consentement\u00a0: {{time}}',
    needed: 'Veuillez le lire et l’accepter',
    neededBadge: 'À lire',
    agree: 'J’accepte',
    recorded: 'Votre consentement est enregistré',
  },
  exports: {
    personal: 'Télécharger mes données',
    personalSummary: 'Données, messages et fichiers (ZIP)',
    personalFileName: 'Fuel Fleet mes données',
    fleetFileName: 'Fuel Fleet données de la flotte',
    fleetSection: 'Données de votre flotte',
    fleetRecords: 'Exporter toutes les données',
    fleetRecordsSummary: 'Tout sauf les conversations, en feuilles de calcul',
    fleetFiles: 'Exporter données et fichiers',
    fleetFilesSummary: 'Ajoute les photos et documents. Utilisez le Wi-Fi',
  },
  identity: {
    title: 'Confirmez votre identité',
    withPassword: 'Mot de passe',
    withCode: 'Par courriel',
    currentPassword: 'Mot de passe actuel',
    sendCode: 'Recevoir un code',
    codeSent: 'Un code valide {{minuteCount}}\u00a0minutes a été envoyé\u00a0à\n{{email}}',
    codeUnsent: 'Nous l’enverrons à\n{{email}}',
  },
  password: {
    changeTitle: 'Changer le mot de passe',
    setTitle: 'Créer un mot de passe',
    otherDevices: 'Vos autres appareils seront déconnectés',
    otherDevicesMessage: 'Ce qu’ils n’ont pas envoyé y reste jusqu’à votre prochaine connexion.',
    submit: 'Enregistrer',
    saved: 'Mot de passe enregistré',
  },
  devices: {
    title: 'Appareils connectés',
    offline: 'Il faut du réseau pour déconnecter un appareil.',
    unnamed: 'Appareil inconnu',
    current: 'Ce téléphone',
    others: 'Autres appareils',
    signedInAt: 'Connexion\u00a0: {{time}}',
    lastUsedAt: 'Dernière activité\u00a0: {{time}}',
    noOthersTitle: 'Aucun autre appareil',
    noOthersMessage: 'Seul ce téléphone est connecté à votre compte.',
    signOut: 'Déconnecter',
    signOutLabel: 'Déconnecter {{name}}',
    signOutTitle: 'Déconnecter {{name}}?',
    signOutMessage: 'Sa synchro cesse aussitôt. Ses données, envoyées ou non, y restent.',
    signOutConfirm: 'Déconnecter l’appareil',
    signedOut: '{{name}} déconnecté',
    signOutOthers: 'Déconnecter tous les autres',
    signOutOthersTitle: 'Déconnecter tous les autres appareils?',
    signOutOthersMessage: 'Leur synchro cesse aussitôt. Leurs données, envoyées ou non, y restent.',
    signOutOthersConfirm: 'Les déconnecter',
    othersSignedOut: 'Autres appareils déconnectés',
  },
  deletion: {
    section: 'Quitter Fuel Fleet',
    effects: DELETION_EFFECTS.fr,
    account: {
      title: 'Supprimer le compte',
      summary: 'Efface vos renseignements personnels',
      submit: 'Supprimer mon compte',
      confirmTitle: 'Supprimer le compte «\u00a0{{name}}\u00a0»?',
      confirmMessage:
        'C’est irréversible. Tous vos appareils seront déconnectés, et la copie sur ce téléphone sera effacée.',
      cancel: 'Garder mon compte',
      done: 'Votre compte est supprimé',
    },
    organisation: {
      title: 'Supprimer la flotte',
      summary: 'Efface toutes les données et tous les comptes',
      submit: 'Supprimer cette flotte',
      confirmTitle: 'Supprimer {{name}}?',
      confirmMessage:
        'C’est irréversible. Tout le monde perd aussitôt l’accès, et les voyages non envoyés n’arriveront jamais.',
      cancel: 'Garder la flotte',
      done: 'Votre flotte est supprimée',
    },
    confirm: 'Supprimer pour de bon',
    unsentMessage: 'La suppression efface le travail non envoyé, et un voyage jamais reçu n’est pas payé.',
    confirmUnsent_one: '{{count}} élément non envoyé sera perdu.',
    confirmUnsent_other: '{{count}} éléments non envoyés seront perdus.',
    lastBrokerTitle: 'Vous êtes le seul courtier',
    lastBrokerMessage:
      '{{name}} a besoin d’un courtier. Invitez-en un autre pour prendre la relève, ou supprimez la flotte avec votre compte.',
    inviteBroker: 'Inviter un courtier',
    deleteBoth: 'Supprimer flotte et compte',
    retentionTitle: 'Exportez d’abord vos données',
    retentionMessage:
      'La loi vous oblige à conserver les dossiers de paie et de formation, et nous ne pourrons pas les récupérer.',
    organisationNamePrompt: 'Écrivez «\u00a0{{name}}\u00a0»',
    erasedMemberTitle: 'Cette personne a supprimé son compte',
    erasedMemberMessage:
      'Ses dossiers de paie et de formation sont conservés. Pour revenir, il lui faut une nouvelle invitation.',
  },
};

export const privacyValidation: typeof en.privacyValidation = {
  ORGANISATION_NAME_MISMATCH: 'Ce n’est pas le nom de cette flotte.',
};

export const privacyErrors: typeof en.privacyErrors = {
  ...privacyValidation,
  ACCOUNT_ERASED: 'Cette personne a supprimé son compte. Envoyez-lui une nouvelle invitation.',
};
