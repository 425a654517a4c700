import { indexById } from '@fuel-fleet/domain/collections';
import type { UserRecord } from '@fuel-fleet/domain/users';
import { useMemo } from 'react';
import { useRecords } from './records.ts';
import { useReferenceData } from './reference-data.ts';

export type Contact = Pick<UserRecord, 'id' | 'fullName' | 'role' | 'active'>;

/**
 * The user's chat contacts by id: every other member for a broker, and the active brokers for anyone else. Returns
 * undefined while reading.
 */
export function useContacts(): Map<string, Contact> | undefined {
  const { users, currentUser } = useReferenceData();
  const brokerContacts = useRecords('broker_contact');
  return useMemo(() => {
    const members = [...users.values()].filter((user) => user.id !== currentUser.id);
    const brokers = brokerContacts?.map(({ id, fullName }): Contact => ({
      id,
      fullName,
      role: 'broker',
      active: true,
    }));
    return brokers && indexById([...members, ...brokers]);
  }, [users, currentUser.id, brokerContacts]);
}
