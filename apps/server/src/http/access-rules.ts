import type { Role } from '@fuel-fleet/domain/users';

export type AccessRule =
  | 'public'
  | {
      roles: readonly Role[];
      /** Lets a method other than GET run while the organisation's subscription is read-only. */
      allowsReadOnly?: boolean;
    };

export const BROKERS = { roles: ['broker'] } as const satisfies AccessRule;
export const DRIVERS = { roles: ['driver'] } as const satisfies AccessRule;
export const BROKERS_AND_DRIVERS = { roles: ['broker', 'driver'] } as const satisfies AccessRule;
export const MEMBERS = { roles: ['broker', 'driver', 'mechanic'] } as const satisfies AccessRule;
