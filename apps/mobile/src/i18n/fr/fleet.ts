import type * as en from '../en/fleet.ts';
import { invite, member } from './fleet-members.ts';
import { rates, tax, versions } from './fleet-rates.ts';

export const fleet: typeof en.fleet = {
  search: 'Rechercher',
  segmentWithCount: '{{title}}, {{count}}',
  group: { active: 'Actifs', archived: 'Archives', deactivated: 'Désactivés' },
  archived: 'Archivé',
  deactivated: 'Désactivé',
  stationCount_one: '{{count}} station',
  stationCount_other: '{{count}} stations',
  terminalCount_one: '{{count}} terminal',
  terminalCount_other: '{{count}} terminaux',
  segment: {
    driver: {
      title: 'Chauffeurs',
      add: 'Inviter un chauffeur',
      emptyTitle: 'Aucun chauffeur',
      emptyMessage: 'Envoyez un code d’invitation. Les chauffeurs s’affichent ici dès leur inscription.',
    },
    company: {
      title: 'Clients',
      add: 'Ajouter un client',
      emptyTitle: 'Aucun client',
      emptyMessage: 'Ajoutez les entreprises dont vous approvisionnez les stations.',
    },
    truck: {
      title: 'Camions',
      add: 'Ajouter un camion',
      emptyTitle: 'Aucun camion',
      emptyMessage: 'Ajoutez chaque unité avec sa capacité pour que les chauffeurs y inscrivent leurs voyages.',
    },
    terminal: {
      title: 'Terminaux',
      add: 'Ajouter un terminal',
      emptyTitle: 'Aucun terminal',
      emptyMessage: 'Ajoutez les rampes où vos camions chargent.',
    },
    station: {
      title: 'Stations',
      add: 'Ajouter une station',
      emptyTitle: 'Aucune station',
      emptyMessage: 'Ajoutez les stations où vous livrez, ou importez votre liste.',
    },
    zone: {
      title: 'Zones',
      add: 'Ajouter une zone',
      emptyTitle: 'Aucune zone',
      emptyMessage: 'Les zones regroupent vos sites par secteur, pour que les alertes aillent aux bons chauffeurs.',
    },
    mechanic: {
      title: 'Mécanos',
      add: 'Inviter un mécanicien',
      emptyTitle: 'Aucun mécanicien',
      emptyMessage: 'Invitez un mécanicien pour lui écrire et lui envoyer des demandes de réparation.',
    },
    broker: {
      title: 'Courtiers',
      add: 'Inviter un courtier',
      emptyTitle: 'Aucun courtier',
      emptyMessage: 'Invitez quelqu’un à gérer la flotte avec vous.',
    },
  },
  record: {
    editTitle: {
      company: 'Modifier le client',
      truck: 'Modifier le camion',
      terminal: 'Modifier le terminal',
      station: 'Modifier la station',
      zone: 'Modifier la zone',
    },
    name: 'Nom',
    city: 'Ville',
    address: 'Adresse (facultatif)',
    contactEmail: 'Courriel du contact (facultatif)',
    contactEmailHint: 'Les chauffeurs voient le nom du client, mais pas cette adresse.',
    unitNumber: 'Numéro d’unité',
    plate: 'Plaque',
    capacity: 'Capacité en litres',
    capacityHint: 'Un voyage ne peut pas dépasser cette quantité.',
    truckDocuments: 'Inspection, essai de citerne, assurance et immatriculation',
    zone: {
      label: 'Zone',
      create: 'Nouvelle zone…',
      newName: 'Nom de la nouvelle zone',
      hint: 'Un secteur desservi, comme la Rive-Sud. Les alertes sont envoyées par zone.',
    },
    company: {
      label: 'Client',
      create: 'Nouveau client…',
      newName: 'Nom du nouveau client',
      hint: 'L’entreprise qui exploite cette station.',
    },
    saveAndAddAnother: 'Enregistrer et continuer',
    saved: 'Fiche enregistrée\u00a0: {{name}}',
    archive: 'Archiver',
    archiveTitle: 'Archiver {{name}}?',
    archiveMessage:
      'Une fiche archivée quitte les listes de choix, mais reste dans l’historique. Vous pourrez la restaurer.',
    archived: 'Fiche archivée\u00a0: {{name}}',
    archivedNotice: 'Cette fiche reste dans l’historique, mais ne peut plus être choisie.',
    inUseTitle: 'La fiche {{name}} est utilisée et ne peut pas être supprimée',
    archiveInstead: 'Archiver plutôt',
    restore: 'Restaurer',
    restored: 'Fiche restaurée\u00a0: {{name}}',
    deleteTitle: 'Supprimer {{name}}?',
    deleteMessage: {
      company: 'C’est irréversible.',
      truck: 'C’est irréversible.',
      terminal: 'Ses tarifs seront aussi supprimés. C’est irréversible.',
      station: 'Ses tarifs seront aussi supprimés. C’est irréversible.',
      zone: 'Elle sera retirée à tous ceux qui l’ont. C’est irréversible.',
    },
    deleteConfirm: 'Supprimer pour de bon',
    deleted: 'Fiche supprimée\u00a0: {{name}}',
    missingTitle: 'Cette fiche n’est plus dans votre flotte',
    missingMessage: 'Elle a été supprimée.',
  },
  invite,
  member,
  rates,
  tax,
  versions,
};

export const fleetErrors: typeof en.fleetErrors = {
  RECORD_IN_USE: 'Cette fiche est utilisée\u00a0: elle peut seulement être archivée.',
  LAST_BROKER: 'Il faut au moins un courtier par flotte. Invitez-en d’abord un autre.',
  INVITE_USED: 'Quelqu’un a déjà utilisé cette invitation.',
  MEMBER_EMAIL_TAKEN: 'Son courriel appartient maintenant à un autre compte\u00a0: celui-ci ne peut pas être réactivé.',
};

export const fleetValidation: typeof en.fleetValidation = {
  HST_NUMBER_FORMAT: 'Entrez 9 chiffres, RT et 4 chiffres, comme 123456782 RT0001.',
  HST_NUMBER_CHECKSUM: 'Ce numéro d’entreprise est invalide. Vérifiez les 9 premiers chiffres.',
  TAX_RATE_INVALID: 'Entrez un pourcentage inférieur à 100, comme 13.',
};
