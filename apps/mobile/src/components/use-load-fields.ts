import type { LoadInput } from '@fuel-fleet/domain/loads';
import { useTranslation } from 'react-i18next';
import { useReferenceData } from '../data/queries/reference-data.ts';
import { useFormatter } from '../i18n/formatter-context.ts';
import { joinDetails } from '../i18n/formatter.ts';
import { getAccessorialLabel } from './accessorial-label.ts';

/** Each name is also the key of the field's label under `loads` in the catalogue. */
export const LOAD_FIELD_NAMES = [
  'bolNumber',
  'loadedAt',
  'litres',
  'terminal',
  'station',
  'truck',
  'accessorials',
  'notes',
] as const;

/** A field that the load leaves blank is an empty string. */
export type LoadFieldTexts = Record<(typeof LOAD_FIELD_NAMES)[number], string>;

/** Returns a function that writes each entered field of a load as text. */
export function useLoadFields(): (load: LoadInput) => LoadFieldTexts {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { terminals, stations, trucks } = useReferenceData();

  return function formatLoadFields(load) {
    const removed = t('common.removed');
    const station = stations.get(load.stationId);
    const productTexts = load.productLines.map((line) =>
      t('loads.productSummary', {
        litres: formatter.formatLitres(line.litres),
        product: t(`loads.product.${line.product}`),
      }),
    );
    return {
      bolNumber: load.bolNumber,
      loadedAt: t('format.dateAndTime', {
        date: formatter.formatPattern(load.loadedAt, t('format.dateWithYearPattern')),
        time: formatter.formatTime(load.loadedAt),
      }),
      litres: formatter.formatList(productTexts),
      terminal: terminals.get(load.terminalId)?.name ?? removed,
      station: station ? `${station.name}, ${station.city}` : removed,
      truck: t('common.unit', { unitNumber: trucks.get(load.truckId)?.unitNumber ?? removed }),
      accessorials: joinDetails(...load.accessorials.map((accessorial) => getAccessorialLabel(t, accessorial))),
      notes: load.notes ?? '',
    };
  };
}
