import type { Accessorial } from '@fuel-fleet/domain/accessorials';
import type { Language } from '@fuel-fleet/domain/language';
import { defineMessages } from '@fuel-fleet/domain/messages';

const APPROVAL_MESSAGES = defineMessages({
  en: { splitDrop: 'Split drop', formatWaitTime: (minutes: number) => `Wait time, ${minutes} min` },
  fr: { splitDrop: 'Livraison partagée', formatWaitTime: (minutes) => `Attente, ${minutes}\u00a0min` },
});

/** The label of the add-on that a priced accessorial becomes. */
export function formatAccessorialLabel(language: Language, accessorial: Accessorial): string {
  switch (accessorial.kind) {
    case 'wait_time':
      return APPROVAL_MESSAGES[language].formatWaitTime(accessorial.minutes);
    case 'split_drop':
      return APPROVAL_MESSAGES[language].splitDrop;
    case 'other':
      return accessorial.description;
  }
}
