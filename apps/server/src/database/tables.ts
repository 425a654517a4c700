import type { AccountTables } from './tables/accounts.ts';
import type { CoreTables } from './tables/core.ts';
import type { FleetTables } from './tables/fleet.ts';
import type { LoadTables } from './tables/loads.ts';

export type Tables = CoreTables & AccountTables & FleetTables & LoadTables;
