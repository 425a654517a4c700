import { defineMessages } from '@fuel-fleet/domain/messages';
import type { PushEvent } from './enqueue-push.ts';

/** Push services run outside Canada, so no text here names a person or holds anything that a user typed. */
export const PUSH_MESSAGES = defineMessages<Record<PushEvent, { title: string; body: string }>>({
  en: {
    alert_published: { title: 'New alert', body: 'Your fleet posted an alert. Tap to read it.' },
    alert_updated: { title: 'Alert updated', body: 'An alert has changed. Tap for the latest.' },
    rack_down_reported: { title: 'Rack down', body: 'A terminal rack is down. Check before you load.' },
    arm_issue_reported: { title: 'Loading arm issue', body: 'A loading arm has a problem. Check before you load.' },
    road_closure_reported: { title: 'Road closure', body: 'A road is closed. Check before you head out.' },
    document_expiring: { title: 'Document expiring', body: 'A document expires soon. Tap to see which.' },
    document_expired: { title: 'Document expired', body: 'A document has expired. Tap to see which.' },
    document_requested: { title: 'Document needed', body: 'Your broker needs an up-to-date document from you.' },
    request_created: { title: 'New schedule request', body: 'A driver is waiting for your decision.' },
    request_answered: { title: 'Swap answered', body: 'A driver answered a shift swap request.' },
    request_decided: { title: 'Request decided', body: 'Your broker decided on a schedule request.' },
    swap_requested: { title: 'Shift swap request', body: 'A colleague asked to swap shifts with you.' },
    message_received: { title: 'New message', body: 'Tap to read it.' },
    load_rejected: { title: 'Load rejected', body: 'A load needs fixing. Tap to see why.' },
    statement_issued: { title: 'Statement ready', body: 'Your weekly statement is ready to view.' },
    schedule_changed: { title: 'Schedule updated', body: 'Tap to see your shifts for the week.' },
  },
  fr: {
    alert_published: { title: 'Nouvelle alerte', body: 'Votre flotte a publié une alerte. Touchez pour la lire.' },
    alert_updated: { title: 'Alerte modifiée', body: 'Une alerte a changé. Touchez pour la relire.' },
    rack_down_reported: {
      title: 'Rampe en panne',
      body: 'Une rampe de terminal est en panne. Vérifiez avant de charger.',
    },
    arm_issue_reported: {
      title: 'Bras en panne',
      body: 'Un bras de chargement a un problème. Vérifiez avant de charger.',
    },
    road_closure_reported: { title: 'Route fermée', body: 'Une route est fermée. Vérifiez avant de partir.' },
    document_expiring: {
      title: 'Document à renouveler',
      body: 'Un document expire bientôt. Touchez pour voir lequel.',
    },
    document_expired: { title: 'Document expiré', body: 'Un document a expiré. Touchez pour voir lequel.' },
    document_requested: { title: 'Document demandé', body: 'Votre courtier vous demande un document à jour.' },
    request_created: { title: 'Nouvelle demande d’horaire', body: 'Un chauffeur attend votre décision.' },
    request_answered: {
      title: 'Réponse à un échange',
      body: 'Un chauffeur a répondu à une demande d’échange de quart.',
    },
    request_decided: { title: 'Demande traitée', body: 'Votre courtier a répondu à une demande d’horaire.' },
    swap_requested: { title: 'Demande d’échange de quart', body: 'Un collègue vous propose un échange de quart.' },
    message_received: { title: 'Nouveau message', body: 'Touchez pour le lire.' },
    load_rejected: { title: 'Voyage refusé', body: 'Un voyage est à corriger. Touchez pour savoir pourquoi.' },
    statement_issued: { title: 'Relevé prêt', body: 'Votre relevé de paie de la semaine est prêt.' },
    schedule_changed: { title: 'Horaire modifié', body: 'Touchez pour voir vos quarts de la semaine.' },
  },
});
