import { z } from 'zod';
import type { Instant } from './calendar.ts';
import { instantSchema } from './fields.ts';

const CURSOR_SEPARATOR = '_';

/** One page of a list that is ordered newest first. */
export interface Page<Item> {
  items: Item[];
  /** The `cursor` parameter of the next page. Null on the last page. */
  nextCursor: string | null;
}

/** The sort key of a page's last item. Unlike an offset, it stays valid while newer items arrive. */
export type PageCursor = [time: Instant, id: string];

export const pageLimitSchema = z.coerce.number().int().min(1).max(200).default(50);

export function createCursorSchema(itemIdSchema: z.ZodType<string, string>): z.ZodType<PageCursor, string> {
  return z
    .string()
    .transform((cursor): unknown => cursor.split(CURSOR_SEPARATOR))
    .pipe(z.tuple([instantSchema, itemIdSchema]));
}

/** `rows` holds up to `limit + 1` items. The extra one shows that another page exists. */
export function buildPage<Item extends { id: string }>(
  rows: Item[],
  limit: number,
  getTime: (item: Item) => Instant,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = lastItem !== undefined && rows.length > limit;
  return { items, nextCursor: hasNextPage ? [getTime(lastItem), lastItem.id].join(CURSOR_SEPARATOR) : null };
}
