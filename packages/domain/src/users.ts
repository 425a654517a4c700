import { z } from 'zod';

export const roleSchema = z.enum(['broker', 'driver', 'mechanic']);
export type Role = z.infer<typeof roleSchema>;

export interface UserRecord {
  type: 'user';
  id: string;
  orgId: string;
  role: Role;
  fullName: string;
  email: string;
  phone: string | null;
  zoneIds: string[];
  /** The newest setting. Pay uses the `driver_tax_setting` record that is effective in its week. */
  hstRegistered: boolean;
  active: boolean;
  /** The user deleted their account, so `email` is empty. */
  isErased: boolean;
}

export function isLastBroker(user: UserRecord, members: UserRecord[]): boolean {
  const isOtherBroker = (member: UserRecord): boolean =>
    member.role === 'broker' && member.active && member.id !== user.id;
  return user.role === 'broker' && !members.some(isOtherBroker);
}

/** All that a driver receives about another active driver. */
export interface ColleagueRecord {
  type: 'colleague';
  id: string;
  fullName: string;
}

/** All that a driver or mechanic receives about an active broker. */
export interface BrokerContactRecord {
  type: 'broker_contact';
  id: string;
  fullName: string;
}
