import { defineMessages } from './messages.ts';

/** Shown by the app and by the web page. A change in substance needs a new `PRIVACY_NOTICE_VERSION`. */
export const PRIVACY_NOTICE = defineMessages({
  en: {
    title: 'Privacy notice',
    headline: 'Stored in Canada. Never\u00a0sold.',
    summary: 'Fuel Fleet uses your information only to run your fleet. It has no ads and doesn’t track your location.',
    sections: {
      collection: {
        title: 'What we collect',
        body: 'Your name, e-mail address, language and the model of each phone that you sign in on. Then what you or your broker add: your phone number, loads and BOL photos, pay and tax details, shifts, messages, and documents such as your licence, training cards and medical.',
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
  },
  fr: {
    title: 'Avis de confidentialité',
    headline: 'Données conservées au Canada, jamais vendues.',
    summary:
      'Fuel Fleet n’utilise vos renseignements que pour gérer votre flotte. L’application n’a pas de publicité et ne suit pas votre position.',
    sections: {
      collection: {
        title: 'Ce que nous recueillons',
        body: 'Votre nom, votre adresse courriel, votre langue et le modèle de chaque téléphone sur lequel vous vous connectez. Puis ce que vous ou votre courtier ajoutez\u00a0: votre numéro de téléphone, vos voyages et photos de connaissement, vos renseignements de paie et de taxes, vos quarts, vos messages, et des documents comme votre permis, vos cartes de formation et votre examen médical.',
      },
      purpose: {
        title: 'Pourquoi nous en avons besoin',
        body: 'Pour vous connecter, inscrire les voyages, calculer la paie, planifier les quarts, vous prévenir avant l’expiration d’un document et vous permettre de communiquer avec votre courtier. L’adresse de facturation d’une flotte sert à ses factures.',
      },
      access: {
        title: 'Qui y a accès',
        body: 'Les courtiers de votre flotte voient votre profil, vos voyages, votre paie, vos documents, votre horaire et la dernière synchronisation de votre téléphone. Les autres chauffeurs ne voient que votre nom et les échanges que vous leur proposez. Une conversation n’est montrée qu’aux deux personnes qui y participent. L’entreprise qui exploite ce service conserve le tout pour votre flotte et ne le communique que si la loi l’exige.',
      },
      location: {
        title: 'Ce qui sort du Canada',
        body: 'Vos données et vos fichiers sont conservés au Canada et sur les téléphones des personnes autorisées à les voir. Les notifications passent par Google et Apple; elles ne contiennent donc jamais de noms, de paie, de renseignements médicaux ni de messages. Les codes de connexion, les horaires et les factures sont transmis à votre fournisseur de courriel. Hors du Canada, les lois d’autres pays s’appliquent.',
      },
      retention: {
        title: 'Durée de conservation',
        body: 'Jusqu’à ce que vous supprimiez votre compte. Votre flotte ne garde ensuite que les dossiers de paie et de formation qu’elle doit conserver, avec votre nom. Ils sont effacés à la suppression de la flotte. Les copies de sauvegarde disparaissent à l’expiration des sauvegardes.',
      },
      choices: {
        title: 'Vos choix',
        body: 'Dans Réglages, vous pouvez corriger votre profil, télécharger vos données, désactiver les notifications et déconnecter un téléphone perdu. Vous pouvez retirer votre consentement en tout temps en supprimant votre compte, même après avoir quitté votre flotte.',
      },
      contact: {
        title: 'Questions et plaintes',
        body: 'Adressez-vous à votre courtier au sujet des dossiers de votre flotte. Pour joindre l’entreprise qui exploite ce service, répondez à n’importe quel courriel de Fuel Fleet. Vous pouvez aussi porter plainte au Commissariat à la protection de la vie privée du Canada, à priv.gc.ca.',
      },
    },
  },
});

/** Shown before a deletion, by the app and by the web page. */
export const DELETION_EFFECTS = defineMessages({
  en: {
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
  },
  fr: {
    account: {
      erasedTitle: 'Effacé pour de bon',
      erased: {
        profile: 'Votre adresse courriel, votre numéro de téléphone et votre mot de passe',
        documents: 'Votre permis, votre examen médical et vos autres documents',
        conversations: 'Vos conversations, pour les deux personnes',
        schedule: 'Vos quarts et vos demandes',
      },
      retainedTitle: 'Votre flotte conserve',
      retained: {
        pay: 'Les voyages, les photos de connaissement et les dossiers de paie et de taxes',
        training: 'Les cartes de formation TMD, SIMDUT et CFA',
        name: 'Votre nom sur ces dossiers et sur le travail fait pour la flotte',
      },
    },
    organisation: {
      erasedTitle: 'Effacé pour de bon',
      erased: {
        accounts: 'Le compte de chaque membre, y compris le vôtre',
        pay: 'Tous les voyages, tarifs, paies et relevés',
        files: 'Tous les documents, photos et conversations',
        subscription: 'Votre abonnement',
      },
      retainedTitle: 'Fuel Fleet conserve',
      retained: { invoices: 'Les factures déjà émises à votre flotte' },
    },
  },
});
export type DeletionKind = keyof typeof DELETION_EFFECTS.en;
