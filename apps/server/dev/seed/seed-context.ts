import type { Instant, LocalDate } from '@fuel-fleet/domain/calendar';
import type { CompanyRecord, StationRecord, TerminalRecord, TruckRecord, ZoneRecord } from '@fuel-fleet/domain/fleet';
import type { RateRecord } from '@fuel-fleet/domain/rates';
import type { Dependencies } from '../../src/dependencies.ts';
import type { Caller } from '../../src/http/caller.ts';

/** The demo fleet, on which each seed step builds. */
export interface SeedContext {
  dependencies: Dependencies;
  now: Instant;
  today: LocalDate;
  broker: Caller;
  /** In the order of DEMO_DRIVER_NAMES. */
  drivers: Caller[];
  zones: ZoneRecord[];
  companies: CompanyRecord[];
  trucks: TruckRecord[];
  terminals: TerminalRecord[];
  stations: StationRecord[];
  rates: RateRecord[];
}

/** Wraps `index` around the length of `items`. */
export function pickItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new RangeError(`No item at index=${index} of length=${items.length}`);
  }
  return item;
}

/** A Lehmer generator, so that every seeding makes the same fleet. Returns integers in [0, limit). */
export function createRandomIntegerGenerator(seed: number): (limit: number) => number {
  let state = seed;
  return (limit) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}
