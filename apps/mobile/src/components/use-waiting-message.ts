import { useTranslation } from 'react-i18next';
import { useUnsentShiftEditCount } from '../data/queries/sync-status.ts';
import type { OutboxEntry } from '../data/sync/outbox-entry.ts';
import { groupUnsentWork } from '../data/sync/unsent-records.ts';
import { useFormatter } from '../i18n/formatter-context.ts';

/** In the order that the message lists them. Each outbox type that a user writes is a category. */
const CATEGORIES = [
  'load',
  'photo',
  'compliance_doc',
  'schedule_request',
  'shift_edit',
  'message',
  'deletion',
] as const;
type Category = (typeof CATEGORIES)[number];

/** One category per counted item. A load's photos are items; any other record counts once with its file. */
function listCategories([recordKey, entries]: [string, OutboxEntry[]]): Category[] {
  if (entries.some((entry) => entry.kind === 'record' && entry.isDeleted)) {
    return ['deletion'];
  }
  const [type] = recordKey.split(':');
  if (type === 'load') {
    return entries.map((entry) => (entry.kind === 'upload' ? 'photo' : 'load'));
  }
  return CATEGORIES.filter((category) => category === type);
}

/** "1 load and 2 photos are saved on this phone…", or undefined when everything is sent. */
export function useWaitingMessage(entries: OutboxEntry[]): string | undefined {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const shiftEditCount = useUnsentShiftEditCount() ?? 0;
  const itemCategories = [
    ...[...groupUnsentWork(entries)].flatMap(listCategories),
    ...Array<Category>(shiftEditCount).fill('shift_edit'),
  ];
  if (itemCategories.length === 0) {
    return undefined;
  }
  const items = CATEGORIES.flatMap((category) => {
    const count = itemCategories.filter((itemCategory) => itemCategory === category).length;
    return count === 0 ? [] : t(`status.waitingCount.${category}`, { count });
  });
  return t('status.offlineWaiting', { count: itemCategories.length, items: formatter.formatList(items) });
}
