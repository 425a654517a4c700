import { setImmediate } from 'node:timers/promises';
import { splitIntoBatches } from '@fuel-fleet/domain/collections';

const ITEMS_PER_EVENT_LOOP_TURN = 250;

/** Like `forEach`, but lets other requests run between batches. */
export async function visitItems<Item>(items: Item[], visitItem: (item: Item) => void): Promise<void> {
  for (const batch of splitIntoBatches(items, ITEMS_PER_EVENT_LOOP_TURN)) {
    await setImmediate();
    batch.forEach(visitItem);
  }
}
