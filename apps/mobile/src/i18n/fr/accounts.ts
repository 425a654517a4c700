import type * as en from '../en/accounts.ts';

export const accounts: typeof en.accounts = {
  welcome: {
    title: 'Tout est inscrit.\nLa paie est claire.',
    message: 'Voyages, paie, documents et horaires pour les flottes de carburant. Même sans réseau.',
    runFleet: 'Je gère une flotte',
    haveInvite: 'J’ai un code d’invitation',
    terms: 'Essai gratuit · Sans\u00a0carte · Sans\u00a0contrat',
  },
  fields: {
    fullName: 'Nom complet',
    email: 'Courriel',
    phone: 'Téléphone (facultatif)',
    password: 'Mot de passe',
    newPassword: 'Nouveau mot de passe',
    passwordHint: 'Au moins {{length}}\u00a0caractères.',
    showPassword: 'Afficher le mot de passe',
    hidePassword: 'Masquer le mot de passe',
    organisationName: 'Nom de la flotte',
    province: 'Province ou territoire',
    provinceHint:
      'Détermine votre fuseau horaire et la {{tax}} de {{rate, number(style: percent; maximumFractionDigits: 3)}}. Vous pourrez les modifier.',
    inviteCode: 'Code d’invitation',
    emailCode: 'Code reçu par courriel',
  },
  signUp: {
    fleetTitle: 'Créez votre flotte',
    fleetMessage: 'Gratuit pendant {{dayCount}}\u00a0jours. Sans carte ni contrat.',
    fleetSubmit: 'Commencer l’essai gratuit',
    inviteTitle: 'Rejoignez votre flotte',
    inviteMessage: 'Utilisez le code envoyé par votre courtier.',
    inviteSubmit: 'Rejoindre la flotte',
    consent: 'En continuant, vous acceptez l’<notice>avis de confidentialité</notice>.',
    method: 'Mode de connexion',
    withPassword: 'Avec mot de passe',
    withoutPassword: 'Sans mot de passe',
    withoutPasswordTitle: 'Rien à retenir',
    withoutPasswordMessage: 'Vous recevrez un code par courriel maintenant, puis à chaque connexion.',
  },
  signIn: {
    title: 'Bon retour',
    message: 'Connectez-vous avec le courriel que vous utilisez pour votre flotte.',
    submit: 'Se connecter',
    forgotPassword: 'Mot de passe oublié',
    useCode: 'Connexion par courriel',
    done: 'Connexion réussie',
  },
  reauthenticate: {
    title: 'Reconnectez-vous',
    message: 'Votre session est terminée. Votre travail reste sur ce téléphone et sera envoyé après la connexion.',
  },
  requestCode: {
    sign_in: {
      title: 'Connexion par courriel',
      message: 'Vous recevrez un lien et un code. Utilisez l’un ou l’autre.',
    },
    password_reset: {
      title: 'Mot de passe oublié',
      message: 'Vous recevrez un code par courriel, puis vous choisirez un nouveau mot de passe.',
    },
    submit: 'Envoyer le code',
  },
  emailCode: {
    title: 'Vérifiez vos courriels',
    message: 'Un code valide {{minuteCount}}\u00a0minutes a été envoyé\u00a0à',
    createAccount: 'Créer le compte',
    resendHint: 'Rien reçu? Vérifiez vos courriels indésirables.',
    resend: 'Envoyer un nouveau code',
    resendCountdown: 'Nouveau code possible dans {{secondCount}}\u00a0s',
    resending: 'Envoi…',
    resent: 'Nouveau code envoyé',
  },
  newPassword: {
    title: 'Nouveau mot de passe',
    message: 'Vos autres appareils seront déconnectés.',
    submit: 'Enregistrer et se connecter',
  },
  magicLink: {
    signingIn: 'Connexion en cours',
    unusableTitle: 'Ce lien est inutilisable',
    requestNew: 'Obtenir un nouveau lien',
  },
  signedInInvite: {
    title: 'Vous êtes déjà dans une flotte',
    message:
      'Ce téléphone est connecté à {{organisationName}}. Pour rejoindre une autre flotte, déconnectez-vous dans Réglages et rouvrez l’invitation.',
    openSettings: 'Ouvrir les réglages',
  },
  settings: {
    account: 'Compte',
    profile: 'Profil',
    profileSummary: 'Nom et téléphone',
    profileSaved: 'Profil enregistré',
    phoneHint: 'Seuls les courtiers de votre flotte le voient.',
    signInAddress: 'Courriel de connexion',
    zones: 'Zones',
    allZones: 'Toutes les zones',
    allZonesHint: 'Y compris les zones à venir',
    zonesMessage: 'Choisissez les zones dont vous recevez les alertes.',
    zonesSaved: 'Zones enregistrées',
    archivedZone: 'Archivée',
    noZonesTitle: 'Aucune zone',
    noZonesMessage: 'Tant que votre flotte n’a pas de zones, vous recevez toutes ses alertes.',
    addZones: 'Ajouter des zones',
    notifications: 'Notifications',
    security: 'Sécurité et confidentialité',
    privacySummary: 'Télécharger ou supprimer',
    fleet: 'Flotte',
    organisation: 'Organisation',
    organisationSummary: 'Nom, province et fuseau horaire',
    taxSettings: 'Taxes',
    auditLog: 'Journal d’audit',
    phone: 'Ce téléphone',
    sync: 'Synchro',
    lastSynced: 'Dernière synchro\u00a0: {{time}}',
    unsentCount_one: '{{count}} à envoyer',
    unsentCount_other: '{{count}} à envoyer',
    theme: 'Thème',
    themes: { system: 'Système', light: 'Clair', dark: 'Sombre' },
    language: 'Langue',
    languages: { system: 'Auto', en: 'English', fr: 'Français' },
    version: 'Fuel Fleet, version {{version}} ({{buildNumber}})',
  },
  signOut: {
    label: 'Se déconnecter',
    title: 'Se déconnecter de Fuel Fleet?',
    message: 'Il faudra du réseau pour vous reconnecter\u00a0avec\n{{email}}',
    unsentTitle_one: '{{count}} élément n’a pas été envoyé',
    unsentTitle_other: '{{count}} éléments n’ont pas été envoyés',
    unsentMessage_one:
      'Personne d’autre ne l’a. Il reste sur ce téléphone et sera envoyé à votre connexion\u00a0avec\n{{email}}',
    unsentMessage_other:
      'Personne d’autre ne les a. Ils restent sur ce téléphone et seront envoyés à votre connexion\u00a0avec\n{{email}}',
    confirmUnsent: 'Se déconnecter quand même',
    cancel: 'Garder ma session',
  },
};

/** The codes that the server sends both for a request and for one of its fields. */
const fieldRefusals = {
  PASSWORD_INCORRECT: 'Ce mot de passe est incorrect.',
  EMAIL_IN_USE: 'Ce courriel a déjà un compte. Revenez en arrière pour vous connecter.',
  INVITE_INVALID:
    'Ce code d’invitation est incorrect, utilisé ou expiré. Vérifiez-le ou demandez-en un autre à votre courtier.',
  EMAIL_CODE_INVALID: 'Ce code est incorrect ou expiré.',
};

export const accountsErrors: typeof en.accountsErrors = {
  ...fieldRefusals,
  INVALID_CREDENTIALS: 'Ce courriel et ce mot de passe ne correspondent pas.',
  ACCOUNT_NOT_FOUND:
    'Aucun compte n’utilise ce courriel. Revenez en arrière pour en essayer un autre ou vous inscrire.',
  MAGIC_LINK_INVALID: 'Ce lien a expiré ou a déjà servi.',
  MAGIC_LINK_WRONG_ACCOUNT: 'Ce lien est celui d’un autre compte. Déconnectez-vous pour l’utiliser.',
  MAGIC_LINK_NOT_SENT: 'Le courriel n’a pas pu être envoyé. Vérifiez l’adresse et réessayez.',
};

export const accountsValidation: typeof en.accountsValidation = {
  ...fieldRefusals,
  PASSWORD_TOO_SHORT: 'Utilisez au moins 8 caractères.',
  INVITE_CODE_FORMAT: 'Un code d’invitation compte 8 lettres et chiffres.',
  EMAIL_CODE_FORMAT: 'Entrez les 6 chiffres du courriel.',
};
