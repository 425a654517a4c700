import type { TFunction } from 'i18next';
import type { Contact } from '../data/queries/contacts.ts';

/** Drivers and mechanics receive no record of a broker who has been deactivated. */
export function getContactName(t: TFunction, contact: Contact | undefined): string {
  return contact?.fullName ?? t('chat.formerBroker');
}
