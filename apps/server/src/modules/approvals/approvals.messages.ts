import type { Accessorial } from '@fuel-fleet/domain/accessorials';

/** The label of the add-on that a priced accessorial becomes. Statements print it. */
export function formatAccessorialLabel(accessorial: Accessorial): string {
  switch (accessorial.kind) {
    case 'wait_time':
      return `Wait time, ${accessorial.minutes} min`;
    case 'split_drop':
      return 'Split drop';
    case 'other':
      return accessorial.description;
  }
}
