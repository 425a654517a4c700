import { useTranslation } from 'react-i18next';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import type { OutboxInputs, OutboxType } from '../../data/sync/outbox-types.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { LOAD_OUTBOX_LABELS } from './loads.ts';
import type { OutboxLabel, OutboxLabelBuilders } from './outbox-label.ts';
import { DOCUMENT_OUTBOX_LABELS } from './documents.ts';
import { SCHEDULE_OUTBOX_LABELS } from './schedule.ts';
import { CHAT_OUTBOX_LABELS } from './chat.ts';

const OUTBOX_LABELS: OutboxLabelBuilders<OutboxInputs> = {
  ...LOAD_OUTBOX_LABELS,
  ...DOCUMENT_OUTBOX_LABELS,
  ...SCHEDULE_OUTBOX_LABELS,
  ...CHAT_OUTBOX_LABELS,
};

export function useOutboxLabel(): <Type extends OutboxType>(type: Type, input: OutboxInputs[Type]) => OutboxLabel {
  const context = { t: useTranslation().t, formatter: useFormatter(), referenceData: useReferenceData() };
  return (type, input) => OUTBOX_LABELS[type](input, context);
}
