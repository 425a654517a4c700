import type { Accessorial, LoadPayAdjustment } from '@fuel-fleet/domain/accessorials';
import type { TFunction } from 'i18next';

export function getAccessorialLabel(t: TFunction, accessorial: Accessorial): string {
  switch (accessorial.kind) {
    case 'wait_time':
      return t('loads.extras.waitTimeWithMinutes', { minutes: accessorial.minutes });
    case 'split_drop':
      return t('loads.extras.kind.split_drop');
    case 'other':
      return accessorial.description;
  }
}

/** A stored accessorial's `label` is in English. Any other label is the broker's own text. */
export function getAdjustmentLabel(t: TFunction, { accessorial, label }: LoadPayAdjustment): string {
  return accessorial ? getAccessorialLabel(t, accessorial) : label;
}
