import type * as en from '../en/sync.ts';

export const sync: typeof en.sync = {
  title: 'Synchronisation',
  connected: 'Connecté',
  lastSynced: 'Dernière synchro\u00a0: {{time}}',
  syncNow: 'Synchroniser',
  paused: 'Envoi suspendu',
  signIn: 'Se reconnecter',
  refused: 'Échec de l’envoi',
  waiting: 'En attente d’envoi',
  attachment: 'Pièce jointe',
  editWaiting: 'Pas encore envoyé',
  deletionWaiting: 'Suppression pas encore envoyée',
  uploadsWaiting_one: '{{count}}\u00a0fichier à envoyer',
  uploadsWaiting_other: '{{count}}\u00a0fichiers à envoyer',
  emptyTitle: 'Tout est envoyé',
  emptyMessage: 'Ce que vous enregistrez sans réseau attend ici et s’envoie automatiquement.',
  discardTitle: 'Abandonner «\u00a0{{name}}\u00a0»?',
  discardFileTitle: 'Abandonner le fichier de «\u00a0{{name}}\u00a0»?',
  discardMessage: 'Ce qui n’a pas été envoyé sera perdu. Ce que le serveur a déjà reste tel quel.',
  discardConfirm: 'Abandonner l’envoi',
  firstSyncTitle: 'Préparation de votre flotte',
  firstSyncMessage: 'Cela n’arrive qu’une fois. Ensuite, l’appli fonctionne sans réseau.',
  firstSyncProgress_one: '{{count}} élément reçu',
  firstSyncProgress_other: '{{count, number}} éléments reçus',
  signOut: 'Se déconnecter',
  deactivatedTitle: 'Votre compte a été désactivé',
  deactivatedMessage:
    'Vous n’avez plus accès à {{organisation}}. Si c’est une erreur, communiquez avec votre courtier.',
  deactivatedWithLoads:
    '{{organisation}} n’a jamais reçu certains voyages. Partagez-les avec votre courtier pour qu’ils vous soient payés. Touchez une photo pour la partager aussi.',
  unsentLoads: 'Voyages non envoyés',
  sharePhoto: 'Partager la photo {{number}}',
  deactivatedSignOutTitle_one: 'Se déconnecter avec {{count}} voyage non envoyé?',
  deactivatedSignOutTitle_other: 'Se déconnecter avec {{count}} voyages non envoyés?',
  deactivatedSignOutMessage:
    'Vous ne pourrez plus vous connecter à ce compte. Partagez d’abord ce dont vous avez besoin.',
};
