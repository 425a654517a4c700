import type * as en from '../en/recovery.ts';

export const recovery: typeof en.recovery = {
  title: 'Un problème est survenu',
  message: 'Fuel Fleet a dû s’arrêter. Tout ce que vous avez enregistré est encore là.',
  storageFullTitle: 'Le stockage est plein',
  storageFullMessage:
    'Fuel Fleet a besoin d’espace sur ce téléphone. Supprimez quelques vidéos ou d’autres applis, puis rouvrez l’appli.',
  reopen: 'Rouvrir Fuel Fleet',
  shareDetails: 'Partager les détails',
  troubleshootingTitle: 'Si le problème persiste',
  troubleshootingMessage:
    'Déconnectez-vous, puis reconnectez-vous pour retélécharger votre flotte. Le travail non envoyé reste sur ce téléphone.',
  signOut: 'Se déconnecter',
  signOutTitle: 'Déconnecter ce téléphone?',
  signOutMessage: 'Il faudra du réseau pour vous reconnecter. Le travail en attente s’enverra alors.',
  unsentTitle_one: '{{count}} élément non envoyé est conservé sur ce téléphone',
  unsentTitle_other: '{{count}} éléments non envoyés sont conservés sur ce téléphone',
  unsentMessage: 'Ne supprimez pas l’appli\u00a0: cela effacerait le travail non envoyé.',
  updateTitle: 'Mettez Fuel Fleet à jour',
  updateMessage: 'Cette version est trop ancienne pour votre flotte. La mise à jour conserve tout votre travail.',
  openAppStore: 'Ouvrir l’App Store',
  openGooglePlay: 'Ouvrir Google Play',
  requiredVersion: 'Vous avez la version {{version}}. Il faut au moins la {{minimumVersion}}.',
};

export const recoveryErrors: typeof en.recoveryErrors = {
  STORAGE_FULL: 'Le stockage de ce téléphone est plein. Libérez de l’espace pour continuer.',
};
